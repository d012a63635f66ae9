import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HelperText } from '../../../components/HelperText';
import { ListGroup } from '../../../components/ListGroup';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SwitchRow } from '../../../components/SwitchRow';
import { useFormatter } from '../../../hooks/useFormatter';
import { getMeasurement, isCountKind } from '../../../models/measurement';
import { getGoal, GOAL_DIRECTIONS, PERIODS } from '../../../models/metric';
import { useStyles } from '../styles/GoalSection.styles';
import type { MetricFormProps } from '../viewmodel/useMetricForm';
import { GoalDurationFields, GoalNumberField } from './GoalValueFields';

export function GoalSection({ form }: MetricFormProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatGoal } = useFormatter();
  const { fields, goalDraft, updateGoal } = form;
  const goal = getGoal(fields);
  const hasQuitHint =
    isCountKind(fields.kind) && fields.goalDirection === 'atMost' && fields.goalValue !== 0;
  return (
    <Section title={t('metricEditor.goal.title')}>
      <ListGroup>
        <SwitchRow
          title={goal ? formatGoal(goal, getMeasurement(fields)) : t('metricEditor.goal.enable')}
          subtitle={goalDraft.isEnabled ? undefined : t('metricEditor.goal.hint')}
          isOn={goalDraft.isEnabled}
          onChange={isEnabled => updateGoal({ isEnabled })}
        />
        {goalDraft.isEnabled && (
          <View style={styles.controls}>
            <SegmentedControl
              label={t('metricEditor.goal.direction')}
              options={GOAL_DIRECTIONS.map(value => ({
                value,
                label: t(`metricEditor.goal.${value}`),
              }))}
              value={goalDraft.direction}
              onChange={direction => updateGoal({ direction })}
            />
            {fields.kind === 'duration' ? (
              <GoalDurationFields form={form} />
            ) : (
              <GoalNumberField form={form} />
            )}
            <SegmentedControl
              label={t('metricEditor.goal.period')}
              options={PERIODS.map(value => ({ value, label: t(`common.period.${value}`) }))}
              value={goalDraft.period}
              onChange={period => updateGoal({ period })}
            />
          </View>
        )}
      </ListGroup>
      {hasQuitHint && <HelperText text={t('metricEditor.goal.quitHint')} />}
      {form.willRecountStreaks && <HelperText text={t('metricEditor.goal.recount')} />}
    </Section>
  );
}
