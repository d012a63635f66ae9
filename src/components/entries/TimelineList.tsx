import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
  type ViewToken,
} from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useMemo, useRef, type ReactElement } from 'react';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { DayIndex } from '../../analytics/day';
import type { DaySection } from '../../analytics/timeline/daySections';
import { useEntryDeletion } from '../../hooks/useEntryDeletion';
import { useEntryNavigation } from '../../hooks/useEntryNavigation';
import { DayHeader } from './DayHeader';
import type { EntryRowOptions } from './EntryRow';
import { RowFrame } from './RowFrame';
import { useStyles } from './styles/TimelineList.styles';
import { SwipeableEntryRow } from './SwipeableEntryRow';
import { getItemKey, getItemType, listTimelineItems, type TimelineItem } from './timelineItems';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 100 };
/** In list heights. */
const END_REACHED_THRESHOLD = 2;
/** In points. Swipeable rows are slow to mount, so few are drawn outside the viewport. */
const DRAW_DISTANCE = 250;

interface TimelineListProps extends EntryRowOptions {
  sections: DaySection[];
  /** A change scrolls to the top. Unlike a new key, it keeps the rows for recycling. */
  resetKey?: string;
  header?: ReactElement;
  emptyState?: ReactElement;
  onEndReached(): void;
  /** Adds a button to each day header. */
  onAddEntry?(day: DayIndex): void;
  /** Reports the day of the topmost visible row. */
  onVisibleDayChange?(day: DayIndex): void;
}

export function TimelineList({
  sections,
  showsMetric,
  searchQuery,
  resetKey,
  header,
  emptyState,
  onEndReached,
  onAddEntry,
  onVisibleDayChange,
}: TimelineListProps) {
  const styles = useStyles();
  const { editEntry } = useEntryNavigation();
  const deleteEntry = useEntryDeletion();
  const items = useMemo(() => listTimelineItems(sections), [sections]);
  const openRowRef = useRef<SwipeableMethods>(null);
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  useScrollToTop(listRef);

  useLayoutEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
    listRef.current?.recomputeViewableItems();
  }, [resetKey]);

  const renderItem = useCallback<ListRenderItem<TimelineItem>>(
    ({ item }) =>
      item.type === 'header' ? (
        <DayHeader section={item.section} onAddEntry={onAddEntry} />
      ) : (
        <RowFrame isFirst={item.isFirst} isLast={item.isLast}>
          <SwipeableEntryRow
            entry={item.entry}
            metric={item.metric}
            showsMetric={showsMetric}
            searchQuery={searchQuery}
            openRowRef={openRowRef}
            onEdit={editEntry}
            onDelete={deleteEntry}
          />
        </RowFrame>
      ),
    [showsMetric, searchQuery, onAddEntry, editEntry, deleteEntry],
  );

  function reportVisibleDay({ viewableItems }: { viewableItems: ViewToken<TimelineItem>[] }) {
    const item = viewableItems[0]?.item;
    if (item) {
      onVisibleDayChange?.(item.day);
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={onVisibleDayChange && reportVisibleDay}
      onEndReachedThreshold={END_REACHED_THRESHOLD}
      onEndReached={onEndReached}
      onScrollBeginDrag={() => openRowRef.current?.close()}
    />
  );
}
