import { useTranslation } from 'react-i18next';
import { formatDateKey, getLocalDay, parseDateKey, toLocalDate } from '../analytics/day';
import { useCalendar } from '../hooks/useCalendar';
import { useFormatter } from '../hooks/useFormatter';
import { useSheet, type SheetState } from '../hooks/useSheet';
import type { CustomRange } from '../models/dateRange';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { DateTimePickerSheet, type DateTimeRequest } from './DateTimePickerSheet';
import { HelperText } from './HelperText';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

const BOUNDS = ['from', 'to'] as const;

interface CustomRangeSheetProps {
  sheet: SheetState;
  draft: CustomRange;
  onChangeDraft(draft: CustomRange): void;
  onApply(): void;
}

export function CustomRangeSheet({ sheet, draft, onChangeDraft, onApply }: CustomRangeSheetProps) {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const { formatDay } = useFormatter();
  const pickerSheet = useSheet<DateTimeRequest>();
  const isReversed = draft.from > draft.to;

  function pickBound(bound: keyof CustomRange) {
    pickerSheet.open({
      mode: 'date',
      title: t(`common.range.${bound}`),
      value: toLocalDate(parseDateKey(draft[bound])),
      maximumDate: toLocalDate(today),
      onConfirm: date => onChangeDraft({ ...draft, [bound]: formatDateKey(getLocalDay(date)) }),
    });
  }

  return (
    <BottomSheet
      sheet={sheet}
      title={t('common.range.customTitle')}
      footer={<Button label={t('common.range.apply')} disabled={isReversed} onPress={onApply} />}
    >
      <ListGroup>
        {BOUNDS.map(bound => (
          <ListRow
            key={bound}
            hasChevron
            icon={bound === 'from' ? 'calendar-start' : 'calendar-end'}
            title={t(`common.range.${bound}`)}
            value={formatDay(parseDateKey(draft[bound]), 'dayMonthYear')}
            onPress={() => pickBound(bound)}
          />
        ))}
      </ListGroup>
      {isReversed && <HelperText type="error" text={t('common.range.startAfterEnd')} />}
      <DateTimePickerSheet sheet={pickerSheet} />
    </BottomSheet>
  );
}
