import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { TextField } from '../../../components/TextField';
import { hasSelectableAggregate } from '../../../models/measurement';
import type { MetricFormProps } from '../viewmodel/useMetricForm';
import { AggregateRow } from './AggregateRow';
import { FormRow } from './FormRow';
import { KindSelector } from './KindSelector';
import { UnitRow } from './UnitRow';

export function SecondMeasurementFields({ form }: MetricFormProps) {
  const { t } = useTranslation();
  const { draft, isValue2Locked, updateDraft } = form;
  // Both measurements share one aggregate, which is shown with the first that can use it.
  const hasAggregateRow =
    hasSelectableAggregate(draft.value2Kind) && !hasSelectableAggregate(draft.kind);
  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t('metricEditor.value2.title')}
          subtitle={t(isValue2Locked ? 'metricEditor.value2.locked' : 'metricEditor.value2.hint')}
          disabled={isValue2Locked}
          isOn={draft.hasValue2}
          onChange={hasValue2 => updateDraft({ hasValue2 })}
        />
      </ListGroup>
      {draft.hasValue2 && (
        <>
          <KindSelector
            label={t('metricEditor.value2.kind')}
            isLocked={isValue2Locked}
            value={draft.value2Kind}
            onChange={value2Kind => updateDraft({ value2Kind })}
          />
          <ListGroup>
            <FormRow title={t('metricEditor.value2.name')}>
              <TextField
                isLabelHidden
                ref={form.registerInput('value2Name')}
                label={t('metricEditor.value2.nameLabel')}
                placeholder={t('metricEditor.value2.namePlaceholder')}
                returnKeyType="done"
                error={form.errors.value2Name}
                value={draft.value2Name}
                onChangeText={value2Name => updateDraft({ value2Name })}
              />
            </FormRow>
            {draft.value2Kind === 'number' && (
              <UnitRow form={form} field="value2Unit" label={t('metricEditor.value2.unitLabel')} />
            )}
            {hasAggregateRow && <AggregateRow form={form} />}
          </ListGroup>
        </>
      )}
    </>
  );
}
