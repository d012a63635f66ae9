import { memo, useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Entry } from '../../models/entry';
import type { Metric } from '../../models/metric';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { EntryRow, type EntryRowOptions } from './EntryRow';
import { useStyles } from './styles/SwipeableEntryRow.styles';

const ACTIONS = [
  { name: 'edit', icon: 'pencil-outline' },
  { name: 'delete', icon: 'trash-can-outline' },
] as const;

interface SwipeableEntryRowProps extends EntryRowOptions {
  entry: Entry;
  metric: Metric;
  /** Shared by the rows of a list, so that opening one closes the other. */
  openRowRef: RefObject<SwipeableMethods | null>;
  onEdit(entry: Entry): void;
  onDelete(entry: Entry): void;
}

export const SwipeableEntryRow = memo(function SwipeableEntryRowContent({
  entry,
  metric,
  openRowRef,
  onEdit,
  onDelete,
  ...rowOptions
}: SwipeableEntryRowProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const rowRef = useRef<SwipeableMethods>(null);
  const [openEntryId, setOpenEntryId] = useState<string>();
  const [swipeableKey, setSwipeableKey] = useState(0);
  const isOpen = openEntryId === entry.id;

  // Mounting a Swipeable is slow, so it remounts only when FlashList recycles it while open.
  if (openEntryId !== undefined && !isOpen) {
    setOpenEntryId(undefined);
    setSwipeableKey(swipeableKey + 1);
  }

  function openRow() {
    if (openRowRef.current !== rowRef.current) {
      openRowRef.current?.close();
      openRowRef.current = rowRef.current;
    }
    setOpenEntryId(entry.id);
  }

  function runAction(actionName: string) {
    rowRef.current?.close();
    if (actionName === 'delete') {
      onDelete(entry);
    } else {
      onEdit(entry);
    }
  }

  // Swipeable measures the container when a drag starts. The buttons mount only after that.
  function renderActions() {
    return (
      <View style={styles.actions}>
        {isOpen &&
          ACTIONS.map(({ name, icon }) => (
            <Touchable
              key={name}
              style={[styles.action, styles[name]]}
              onPress={() => runAction(name)}
            >
              <Icon name={icon} color="onPrimary" />
              <AppText variant="controlSmall" color="onPrimary">
                {t(`common.${name}`)}
              </AppText>
            </Touchable>
          ))}
      </View>
    );
  }

  return (
    <Swipeable
      key={swipeableKey}
      ref={rowRef}
      overshootRight={false}
      childrenContainerStyle={styles.foreground}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={openRow}
      onSwipeableClose={() => setOpenEntryId(undefined)}
    >
      <EntryRow
        entry={entry}
        metric={metric}
        {...rowOptions}
        disabled={isOpen}
        accessibilityActions={ACTIONS.map(({ name }) => ({ name, label: t(`common.${name}`) }))}
        onAccessibilityAction={event => runAction(event.nativeEvent.actionName)}
        onPress={() => onEdit(entry)}
      />
    </Swipeable>
  );
});
