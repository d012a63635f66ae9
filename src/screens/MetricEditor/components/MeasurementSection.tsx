import { useTranslation } from 'react-i18next';
import { HelperText } from '../../../components/HelperText';
import { ListGroup } from '../../../components/ListGroup';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { hasSelectableAggregate } from '../../../models/measurement';
import type { DayAttribution } from '../../../models/metric';
import type { MetricFormProps } from '../viewmodel/useMetricForm';
import { AggregateRow } from './AggregateRow';
import { FormRow } from './FormRow';
import { KindSelector } from './KindSelector';
import { SecondMeasurementFields } from './SecondMeasurementFields';
import { UnitRow } from './UnitRow';

const DAY_ATTRIBUTIONS: DayAttribution[] = ['start', 'end'];

export function MeasurementSection({ form }: MetricFormProps) {
  const { t } = useTranslation();
  const { draft, isKindLocked, updateDraft } = form;
  return (
    <Section title={t('metricEditor.kind.title')}>
      <KindSelector
        label={t('metricEditor.kind.title')}
        isLocked={isKindLocked}
        value={draft.kind}
        onChange={kind => updateDraft({ kind })}
      />
      <HelperText
        text={t(isKindLocked ? 'metricEditor.kind.locked' : `metricEditor.kind.hint.${draft.kind}`)}
      />
      {hasSelectableAggregate(draft.kind) && (
        <ListGroup>
          {draft.kind === 'number' && (
            <UnitRow form={form} field="unit" label={t('metricEditor.unit')} />
          )}
          <AggregateRow form={form} />
          {draft.kind === 'duration' && (
            <FormRow title={t('metricEditor.dayAttribution.title')}>
              <SegmentedControl
                label={t('metricEditor.dayAttribution.title')}
                options={DAY_ATTRIBUTIONS.map(value => ({
                  value,
                  label: t(`metricEditor.dayAttribution.${value}`),
                }))}
                value={draft.dayAttribution}
                onChange={dayAttribution => updateDraft({ dayAttribution })}
              />
            </FormRow>
          )}
        </ListGroup>
      )}
      <SecondMeasurementFields form={form} />
    </Section>
  );
}
