import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { EntryEditorProps } from '../viewmodel/useEntryEditorViewModel';

export function DurationModeSelector({ viewModel: { form, inputs } }: EntryEditorProps) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('entryEditor.durationMode.title')}
      options={form.durationModes.map(value => ({
        value,
        label: t(`entryEditor.durationMode.${value}`),
      }))}
      value={form.durationMode}
      onChange={inputs.selectDurationMode}
    />
  );
}
