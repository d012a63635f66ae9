import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TileSelector } from '../../components/TileSelector';
import type { IconName } from '../../models/icons';
import { THEME_SETTINGS, type ThemeSetting } from '../../models/settings';
import { CalendarSection } from './components/CalendarSection';
import { DataSection } from './components/DataSection';
import { useSettingsViewModel } from './viewmodel/useSettingsViewModel';

const THEME_ICONS: Record<ThemeSetting, IconName> = {
  light: 'white-balance-sunny',
  dark: 'weather-night',
  auto: 'theme-light-dark',
};

export function SettingsScreen() {
  const { t } = useTranslation();
  const viewModel = useSettingsViewModel();
  return (
    <Screen type="tab" title={t('app.tabs.Settings')}>
      <DataSection viewModel={viewModel} />
      <Section title={t('settings.themeSection')}>
        <TileSelector
          label={t('settings.themeSection')}
          options={THEME_SETTINGS.map(value => ({
            value,
            label: t(`settings.theme.${value}`),
            icon: THEME_ICONS[value],
          }))}
          value={viewModel.settings.theme}
          onChange={theme => viewModel.updateSettings({ theme })}
        />
      </Section>
      <CalendarSection viewModel={viewModel} />
      <Section title={t('settings.aboutSection')}>
        <ListGroup>
          <ListRow title={t('common.appName')} value={t('settings.version', { version })} />
        </ListGroup>
      </Section>
    </Screen>
  );
}
