import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconBadge } from '../../../components/IconBadge';
import { IconButton } from '../../../components/IconButton';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTheme } from '../../../hooks/useTheme';
import { formatCombinationOptions, formatCombinationTitle } from '../services/combinationText';
import { useStyles } from '../styles/SavedChartList.styles';
import type { SavedChart } from '../viewmodel/useSavedCharts';
import { OPERATION_ICONS } from './operationIcons';

interface SavedChartListProps {
  charts: SavedChart[];
  onOpen(chart: SavedChart): void;
  onDelete(chart: SavedChart): void;
}

export function SavedChartList({ charts, onOpen, onDelete }: SavedChartListProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const formatter = useFormatter();

  function renderRow(chart: SavedChart) {
    const { combination, metrics, isOpen } = chart;
    const title = formatCombinationTitle(combination.operation, metrics);
    return (
      <View key={chart.id} style={styles.row}>
        <View style={styles.chart}>
          <ListRow
            leading={
              <IconBadge
                icon={OPERATION_ICONS[combination.operation]}
                tint={isOpen ? colors.accent : colors.textSecondary}
              />
            }
            title={title}
            subtitle={formatCombinationOptions(combination, formatter)}
            onPress={() => onOpen(chart)}
          />
        </View>
        <IconButton
          icon="trash-can-outline"
          color="textSecondary"
          label={t('combine.saved.delete', { title })}
          onPress={() => onDelete(chart)}
        />
      </View>
    );
  }

  if (charts.length === 0) {
    return null;
  }
  return (
    <Section title={t('combine.saved.title')}>
      <ListGroup>{charts.map(renderRow)}</ListGroup>
    </Section>
  );
}
