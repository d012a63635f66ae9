import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, type AppTextProps } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ElapsedTime } from '../../../components/ElapsedTime';
import { MetricBadge } from '../../../components/MetricBadge';
import { formatStopwatch } from '../../../i18n/formatDuration';
import { BADGE_SIZE, useStyles } from '../styles/Timer.styles';
import type { EntryEditorProps } from '../viewmodel/useEntryEditorViewModel';

const DISPLAY_PROPS: AppTextProps = {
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
          <AppText color="textSecondary" {...DISPLAY_PROPS}>
            {formatStopwatch(isStopped ? form.fields.value1 ?? 0 : 0)}
          </AppText>
        )}
        <AppText weight="medium" align="center">
          {timer.statusText}
        </AppText>
        <AppText variant="bodySmall" color="textSecondary" align="center" style={styles.hint}>
          {t(isStopped ? 'entryEditor.timer.stoppedHint' : 'entryEditor.timer.hint')}
        </AppText>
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
