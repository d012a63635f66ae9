import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateTimePickerProps } from '../device/DeviceServices';
import { useCalendar } from '../hooks/useCalendar';
import { useDeviceServices } from '../hooks/useDeviceServices';
import { useFormatter } from '../hooks/useFormatter';
import type { Sheet } from '../hooks/useSheet';
import { useTheme } from '../hooks/useTheme';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

export interface DateTimeRequest
  extends Pick<DateTimePickerProps, 'mode' | 'value' | 'maximumDate'> {
  title: string;
  /** Only the fields of the requested mode are meaningful in value. */
  onConfirm(value: Date): void;
}

/** Shows the platform's picker for the request passed to sheet.open(). */
export function DateTimePickerSheet({ sheet }: { sheet: Sheet<DateTimeRequest> }) {
  const { t } = useTranslation();
  const { presentation, Picker } = useDeviceServices().dateTimePicker;
  const { weekStart } = useCalendar();
  const { uses24HourClock } = useFormatter().locale;
  const { isDark, colors } = useTheme();
  const [draft, setDraft] = useState<{ request: DateTimeRequest; value: Date }>();
  const request = sheet.value;
  if (!request) {
    return null;
  }

  const { mode, maximumDate } = request;
  const value = draft?.request === request ? draft.value : request.value;
  const confirmValue = (confirmedValue: Date) => {
    sheet.close();
    request.onConfirm(confirmedValue);
  };
  const pickerProps = {
    mode,
    value,
    maximumDate,
    weekStart,
    uses24HourClock,
    isDark,
    accentColor: colors.primary,
    onDismiss: sheet.close,
  };

  if (presentation === 'dialog') {
    return sheet.isOpen && <Picker {...pickerProps} onChange={confirmValue} />;
  }
  return (
    <BottomSheet
      sheet={sheet}
      title={request.title}
      footer={<Button label={t('common.done')} onPress={() => confirmValue(value)} />}
    >
      <Picker {...pickerProps} onChange={draftValue => setDraft({ request, value: draftValue })} />
    </BottomSheet>
  );
}
