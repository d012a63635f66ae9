import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ElapsedTime } from '../../../components/ElapsedTime';
import { MetricBadge } from '../../../components/MetricBadge';
import { Typography, type TypographyProps } from '../../../components/Typography';
import { formatStopwatch } from '../../../i18n/formatDuration';
import { BADGE_SIZE, useStyles } from '../styles/Timer.styles';
import type { EntryEditorProps } from '../viewmodel/useEntryEditorViewModel';

const DISPLAY_PROPS: TypographyProps = {
  variant: 'display',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
};

export function Timer({ viewModel: { metric, timer, form } }: EntryEditorProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isRunning = timer.status === 'running';
  const isStopped = timer.status === 'stopped';
  return (
    <>
      <View style={styles.display}>
        <MetricBadge metric={metric} size={BADGE_SIZE} />
        {isRunning && timer.timerStart ? (
          <ElapsedTime startTimestamp={timer.timerStart} {...DISPLAY_PROPS} />
        ) : (
          <Typography color="textSecondary" {...DISPLAY_PROPS}>
            {formatStopwatch(isStopped ? form.fields.value1 ?? 0 : 0)}
          </Typography>
        )}
        <Typography weight="medium" align="center">
          {timer.statusText}
        </Typography>
        <Typography variant="bodySmall" color="textSecondary" align="center" style={styles.hint}>
          {t(isStopped ? 'entryEditor.timer.stoppedHint' : 'entryEditor.timer.hint')}
        </Typography>
      </View>
      <View style={styles.actions}>
        {isRunning && (
          <Button
            variant="text"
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
      </View>
    </>
  );
}
