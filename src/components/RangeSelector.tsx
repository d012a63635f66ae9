import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateKey } from '../analytics/day';
import { useCalendar } from '../hooks/useCalendar';
import { useSheet } from '../hooks/useSheet';
import { RANGE_PRESETS, type DateRange } from '../models/dateRange';
import { CustomRangeSheet } from './CustomRangeSheet';
import { SegmentedControl } from './SegmentedControl';

const RANGE_CHOICES = [...RANGE_PRESETS, 'custom'] as const;
const INITIAL_CUSTOM_DAY_COUNT = 30;

interface RangeSelectorProps {
  range: DateRange;
  onChange(range: DateRange): void;
}

export function RangeSelector({ range, onChange }: RangeSelectorProps) {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const customSheet = useSheet();
  const [draft, setDraft] = useState({
    from: formatDateKey(today - INITIAL_CUSTOM_DAY_COUNT + 1),
    to: formatDateKey(today),
  });

  function openCustomSheet() {
    if (typeof range === 'object') {
      setDraft(range);
    }
    customSheet.open();
  }

  function applyDraft() {
    customSheet.close();
    onChange(draft);
  }

  return (
    <>
      <SegmentedControl<(typeof RANGE_CHOICES)[number]>
        label={t('common.range.title')}
        options={RANGE_CHOICES.map(choice => ({
          value: choice,
          label: t(`common.range.short.${choice}`),
          accessibilityLabel: t(`common.range.long.${choice}`),
        }))}
        value={typeof range === 'object' ? 'custom' : range}
        onChange={choice => (choice === 'custom' ? openCustomSheet() : onChange(choice))}
      />
      <CustomRangeSheet
        sheet={customSheet}
        draft={draft}
        onChangeDraft={setDraft}
        onApply={applyDraft}
      />
    </>
  );
}
