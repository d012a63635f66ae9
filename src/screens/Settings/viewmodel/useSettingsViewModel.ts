import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTimestampFormat } from '../../../hooks/useTimestampFormat';
import type { Settings } from '../../../models/settings';
import { useAppNavigation } from '../../../navigation/hooks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectArchivedMetrics } from '../../../store/selectors/metricSelectors';
import { selectSettings, settingsUpdated } from '../../../store/slices/settingsSlice';

export function useSettingsViewModel() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const formatTimestamp = useTimestampFormat();
  const { formatMetricCount } = useFormatter();
  const settings = useAppSelector(selectSettings);
  const archivedCount = useAppSelector(selectArchivedMetrics).length;
  const savedAt = settings.lastServerSaveAt;

  return {
    settings,
    updateSettings: (changes: Partial<Settings>) => dispatch(settingsUpdated(changes)),
    backupStatus: savedAt
      ? t('settings.lastSaved', { time: formatTimestamp(savedAt) })
      : t('settings.neverSaved'),
    archivedCountLabel: formatMetricCount(archivedCount),
    openAccount: () => navigation.navigate('Account'),
    openExport: () => navigation.navigate('Export'),
    openArchivedMetrics: () => navigation.navigate('ArchivedMetrics'),
  };
}

export interface SettingsProps {
  viewModel: ReturnType<typeof useSettingsViewModel>;
}
