import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { HelperText } from '../../../components/HelperText';
import { MetricBadge } from '../../../components/MetricBadge';
import { ProgressBar } from '../../../components/ProgressBar';
import { useFocusedField } from '../../../hooks/useFocusedField';
import { useFormatter } from '../../../hooks/useFormatter';
import { textVariants } from '../../../theme';
import { requiresNumberPad } from '../services/numberPad';
import { BADGE_SIZE, EVENT_BADGE_SIZE, useStyles } from '../styles/FirstValue.styles';
import type { EntryEditorProps } from '../viewmodel/useEntryEditorViewModel';
import { SignButton } from './SignButton';
import { useIsCompactWindow } from './useIsCompactWindow';
import { ValueInputGroup } from './ValueInputGroup';

function LargeValue({ viewModel }: EntryEditorProps) {
  const styles = useStyles();
  const { formatValue } = useFormatter();
  const { metric, form } = viewModel;
  if (metric.kind === 'event') {
    return <MetricBadge metric={metric} size={EVENT_BADGE_SIZE} />;
  }
  if (metric.kind === 'boolean') {
    return <AppText variant="display">{formatValue(form.fields.value1 ?? 0, metric)}</AppText>;
  }
  const hasSign = metric.kind === 'number';
  return (
    <>
      {hasSign && <SignButton viewModel={viewModel} valueKey="value1" />}
      <ValueInputGroup
        viewModel={viewModel}
        valueKey="value1"
        maxFontSize={textVariants.display.fontSize}
        style={[styles.inputs, hasSign && styles.inputsAfterSign]}
      />
    </>
  );
}

function Caption({ viewModel: { form, hint } }: EntryEditorProps) {
  if (form.errors.value1 !== undefined) {
    return <HelperText type="error" text={form.errors.value1} />;
  }
  if (hint.isGoalMet) {
    return <HelperText type="success" text={hint.text} />;
  }
  return (
    <AppText variant="bodySmall" color="textSecondary" align="center">
      {hint.text}
    </AppText>
  );
}

export function FirstValue({ viewModel }: EntryEditorProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isCompact = useIsCompactWindow();
  const { metric, hint, inputs, isPadVisible } = viewModel;
  const fieldRef = useFocusedField(isPadVisible && inputs.activeInput?.valueKey === 'value1');
  const hasNumberPad = [metric.kind, metric.value2Kind].some(requiresNumberPad);
  return (
    <View ref={fieldRef} style={[!isCompact && styles.padded, !hasNumberPad && styles.expanded]}>
      {!hasNumberPad && metric.kind !== 'event' && (
        <View style={styles.badge}>
          <MetricBadge metric={metric} size={BADGE_SIZE} />
        </View>
      )}
      <View style={styles.valueRow}>
        <LargeValue viewModel={viewModel} />
      </View>
      <View style={styles.caption}>
        <Caption viewModel={viewModel} />
        {hint.goalFraction !== undefined && (
          <ProgressBar
            label={t('entryEditor.goal.progress')}
            fraction={hint.goalFraction}
            tint={metric.colour}
            style={styles.progressBar}
          />
        )}
      </View>
    </View>
  );
}
