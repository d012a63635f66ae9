import { useTranslation } from 'react-i18next';
import { ChipSelector } from '../../components/ChipSelector';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { CATEGORIES } from '../../models/metric';
import { NoResults } from './components/NoResults';
import { PresetList } from './components/PresetList';
import { usePresetGalleryViewModel } from './viewmodel/usePresetGalleryViewModel';

export function PresetGalleryScreen() {
  const { t } = useTranslation();
  const viewModel = usePresetGalleryViewModel();
  const { query, category, items } = viewModel;
  const hasItems = items.length > 0;

  const filters = (
    <>
      <SearchField label={t('presetGallery.search')} query={query} onChange={viewModel.setQuery} />
      <ChipSelector
        label={t('presetGallery.category')}
        options={[
          { value: undefined, label: t('common.all') },
          ...CATEGORIES.map(value => ({ value, label: t(`common.category.${value}`) })),
        ]}
        value={category}
        onChange={viewModel.setCategory}
      />
    </>
  );

  return (
    <Screen
      type="stack"
      title={t('presetGallery.title')}
      pinnedContent={filters}
      isScrollable={!hasItems}
    >
      {hasItems ? (
        <PresetList items={items} onOpenPreset={viewModel.openPreset} />
      ) : (
        <NoResults
          newMetricName={viewModel.newMetricName}
          hasMatchInAnyCategory={viewModel.hasMatchInAnyCategory}
          onSearchAll={() => viewModel.setCategory(undefined)}
          onCreateMetric={viewModel.createMetric}
        />
      )}
    </Screen>
  );
}
