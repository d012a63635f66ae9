import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useStyles } from '../styles/HeaderActions.styles';
import type { MetricListProps } from '../viewmodel/useMetricListViewModel';

export function HeaderActions({ viewModel }: MetricListProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isSearching, toggleSearch, newMetricSheet } = viewModel;
  return (
    <>
      <IconButton
        icon={isSearching ? 'close' : 'magnify'}
        label={t(isSearching ? 'metricList.closeSearch' : 'metricList.search')}
        onPress={toggleSearch}
      />
      <Button
        isCompact
        icon="plus"
        label={t('metricList.new')}
        aria-label={t('metricList.newTitle')}
        onPress={() => newMetricSheet.open()}
        style={styles.newButton}
      />
    </>
  );
}
