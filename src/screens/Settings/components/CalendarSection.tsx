import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { listWeekdays } from '../../../analytics/day';
import { ListGroup } from '../../../components/ListGroup';
import { Section } from '../../../components/Section';
import { useFormatter } from '../../../hooks/useFormatter';
import { RANGE_PRESETS } from '../../../models/dateRange';
import { DEFAULT_SETTINGS, MAX_DAY_START_HOUR } from '../../../models/settings';
import type { SettingsProps } from '../viewmodel/useSettingsViewModel';
import { SelectRow } from './SelectRow';

export function CalendarSection({ viewModel: { settings, updateSettings } }: SettingsProps) {
  const { t } = useTranslation();
  const { formatWeekday, formatHour, formatRange } = useFormatter();
  return (
    <Section title={t('settings.calendarSection')}>
      <ListGroup>
        <SelectRow
          label={t('settings.weekStart')}
          hint={t('settings.weekStartHint')}
          options={listWeekdays(DEFAULT_SETTINGS.weekStart).map(value => ({
            value,
            label: formatWeekday(value, 'long'),
          }))}
          value={settings.weekStart}
          onChange={weekStart => updateSettings({ weekStart })}
        />
        <SelectRow
          label={t('settings.dayStart')}
          hint={t('settings.dayStartHint')}
          options={range(MAX_DAY_START_HOUR + 1).map(value => ({
            value,
            label: value === 0 ? t('settings.midnight') : formatHour(value),
          }))}
          value={settings.dayStartHour}
          onChange={dayStartHour => updateSettings({ dayStartHour })}
        />
        <SelectRow
          label={t('settings.defaultRange')}
          hint={t('settings.defaultRangeHint')}
          options={RANGE_PRESETS.map(value => ({ value, label: formatRange(value) }))}
          value={settings.defaultRange}
          onChange={defaultRange => updateSettings({ defaultRange })}
        />
      </ListGroup>
    </Section>
  );
}
