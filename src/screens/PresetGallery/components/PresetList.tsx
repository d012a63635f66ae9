import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { useFormatter } from '../../../hooks/useFormatter';
import { buildPresetRows, type PresetItem, type PresetRow } from '../services/presetRows';
import { useStyles } from '../styles/PresetList.styles';
import { PresetCard } from './PresetCard';

/** Fits the longest word of a preset name at font scale 1. */
const MIN_COLUMN_WIDTH = 150;

interface PresetListProps {
  items: PresetItem[];
  onOpenPreset(presetId: string): void;
}

export function PresetList({ items, onOpenPreset }: PresetListProps) {
  const styles = useStyles();
  const { formatCategory } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(1, Math.floor(width / (MIN_COLUMN_WIDTH * Math.max(1, fontScale))));
  const rows = useMemo(() => buildPresetRows(items, columnCount), [items, columnCount]);

  function renderRow({ item: row }: { item: PresetRow }) {
    if (row.type === 'header') {
      return (
        <Typography role="heading" variant="label" color="textSecondary" style={styles.header}>
          {formatCategory(row.category)}
        </Typography>
      );
    }
    return (
      <View style={styles.row}>
        {row.items.map((item, columnIndex) => (
          <View key={columnIndex} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <PresetCard {...item} onPress={onOpenPreset} />
          </View>
        ))}
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}
