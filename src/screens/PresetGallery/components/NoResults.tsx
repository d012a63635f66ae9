import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';

interface NoResultsProps {
  newMetricName: string;
  hasMatchInAnyCategory: boolean;
  onSearchAll(): void;
  onCreateMetric(): void;
}

export function NoResults({
  newMetricName,
  hasMatchInAnyCategory,
  onSearchAll,
  onCreateMetric,
}: NoResultsProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      title={t('presetGallery.noResults.title')}
      message={t(
        hasMatchInAnyCategory
          ? 'presetGallery.noResults.categoryMessage'
          : 'presetGallery.noResults.message',
      )}
    >
      {hasMatchInAnyCategory && (
        <Button label={t('presetGallery.noResults.searchAll')} onPress={onSearchAll} />
      )}
      <Button
        variant={hasMatchInAnyCategory ? 'secondary' : 'primary'}
        icon="plus"
        label={t('presetGallery.noResults.create', { name: newMetricName })}
        onPress={onCreateMetric}
      />
    </EmptyState>
  );
}
