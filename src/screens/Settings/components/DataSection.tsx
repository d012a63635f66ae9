import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../../components/IconBadge';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { METRIC_COLOURS } from '../../../models/metric';
import type { SettingsProps } from '../viewmodel/useSettingsViewModel';

export function DataSection({ viewModel }: SettingsProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.dataSection')}>
      <ListGroup>
        <ListRow
          hasChevron
          leading={<IconBadge icon="cloud-check-outline" tint={METRIC_COLOURS.indigo} />}
          title={t('settings.account')}
          subtitle={viewModel.backupStatus}
          onPress={viewModel.openAccount}
        />
        <ListRow
          hasChevron
          leading={<IconBadge icon="file-excel-outline" tint={METRIC_COLOURS.green} />}
          title={t('settings.export')}
          subtitle={t('settings.exportHint')}
          onPress={viewModel.openExport}
        />
        <ListRow
          hasChevron
          leading={<IconBadge icon="archive-outline" tint={METRIC_COLOURS.amber} />}
          title={t('metricList.archived.title')}
          subtitle={viewModel.archivedCountLabel}
          onPress={viewModel.openArchivedMetrics}
        />
      </ListGroup>
    </Section>
  );
}
