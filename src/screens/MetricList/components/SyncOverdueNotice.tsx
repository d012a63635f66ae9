import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../../components/IconBadge';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { METRIC_COLOURS } from '../../../models/metric';

export function SyncOverdueNotice({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        hasChevron
        leading={<IconBadge icon="cloud-sync-outline" tint={METRIC_COLOURS.amber} />}
        title={t('metricList.unsynced.title')}
        subtitle={t('metricList.unsynced.subtitle')}
        onPress={onPress}
      />
    </ListGroup>
  );
}
