import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  buildPresetRows,
  getColumnCount,
  type PresetItem,
  type PresetRow,
} from '../services/presetRows';
import { useStyles } from '../styles/PresetList.styles';
import { PresetCard } from './PresetCard';

interface PresetListProps {
  items: PresetItem[];
  onOpenPreset(presetId: string): void;
}

export function PresetList({ items, onOpenPreset }: PresetListProps) {
  const styles = useStyles();
  const { formatCategory } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = getColumnCount(width, fontScale);
  const rows = useMemo(() => buildPresetRows(items, columnCount), [items, columnCount]);
  const listRef = useRef<FlashListRef<PresetRow>>(null);

  useEffect(() => listRef.current?.scrollToTop(), [items]);

  function renderRow({ item: row }: { item: PresetRow }) {
    if (row.type === 'header') {
      return (
        <AppText role="heading" variant="label" color="textSecondary" style={styles.header}>
          {formatCategory(row.category)}
        </AppText>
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
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}
