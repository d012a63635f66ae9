import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DiscardSheet } from '../../components/DiscardSheet';
import { HelperText } from '../../components/HelperText';
import { RemindersField } from '../../components/reminders/RemindersField';
import { Screen } from '../../components/Screen';
import { AppearanceSection } from './components/AppearanceSection';
import { CategorySelector } from './components/CategorySelector';
import { GoalSection } from './components/GoalSection';
import { MeasurementSection } from './components/MeasurementSection';
import { NameSection } from './components/NameSection';
import { useMetricEditorViewModel } from './viewmodel/useMetricEditorViewModel';

export function MetricEditorScreen() {
  const { t } = useTranslation();
  const { form, guard, isNew, refusalText, saveMetric } = useMetricEditorViewModel();
  return (
    <>
      <Screen
        type="modal"
        title={t(isNew ? 'metricEditor.newTitle' : 'metrics.edit')}
        footer={
          <>
            {refusalText !== undefined && <HelperText type="error" text={refusalText} />}
            <Button label={t('metricEditor.save')} onPress={saveMetric} />
          </>
        }
      >
        <NameSection form={form} />
        <AppearanceSection form={form} />
        <CategorySelector form={form} />
        <MeasurementSection form={form} />
        <GoalSection form={form} />
        <RemindersField
          reminders={form.draft.reminders}
          onChange={reminders => form.updateDraft({ reminders })}
        />
      </Screen>
      <DiscardSheet guard={guard} />
    </>
  );
}
