import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ElapsedTime } from '../../../components/ElapsedTime';
import { HelperText } from '../../../components/HelperText';
import { Typography, type TypographyProps } from '../../../components/Typography';
import { formatStopwatch } from '../../../i18n/formatDuration';
import { useStyles } from '../styles/FirstValue.styles';
import type { EntryEditorProps } from '../viewmodel/useEntryEditorViewModel';

const DISPLAY_PROPS: TypographyProps = {
  variant: 'display',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
};

/** Replaces FirstValue in timer mode. */
export function TimerDisplay({ viewModel: { timer, form } }: EntryEditorProps) {
  const styles = useStyles();
  const stoppedSeconds = timer.status === 'stopped' ? form.fields.value1 : undefined;
  return (
    <View style={styles.container}>
      <View style={styles.valueRow}>
        {timer.status === 'running' && timer.timerStart ? (
          <ElapsedTime startTimestamp={timer.timerStart} {...DISPLAY_PROPS} />
        ) : (
          <Typography color="textSecondary" {...DISPLAY_PROPS}>
            {formatStopwatch(stoppedSeconds ?? 0)}
          </Typography>
        )}
      </View>
      <View style={styles.caption}>
        <Typography variant="bodySmall" color="textSecondary" align="center">
          {timer.statusText}
        </Typography>
      </View>
    </View>
  );
}

export function TimerDetails({ viewModel: { timer } }: EntryEditorProps) {
  const { t } = useTranslation();
  return (
    <>
      <HelperText
        text={t(`entryEditor.timer.${timer.status === 'stopped' ? 'stoppedHint' : 'hint'}`)}
      />
      {timer.status === 'running' && (
        <Button
          variant="secondary"
          label={t('entryEditor.timer.discard')}
          onPress={() => timer.discardSheet.open()}
        />
      )}
      <ConfirmSheet
        sheet={timer.discardSheet}
        title={t('entryEditor.timer.discardTitle')}
        message={t('entryEditor.timer.discardMessage')}
        confirmLabel={t('common.discard.confirm')}
        onConfirm={timer.removeTimer}
      />
    </>
  );
}
