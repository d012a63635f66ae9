import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SheetState } from '../hooks/useSheet';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { HelperText } from './HelperText';
import { IconButton } from './IconButton';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { useStyles } from './styles/ReorderSheet.styles';

interface ReorderSheetProps {
  sheet: SheetState;
  title: string;
  items: { id: string; title: string; subtitle?: string; leading?: ReactNode }[];
  onReorder(orderedIds: string[]): void;
}

export function ReorderSheet({ sheet, title, items, onReorder }: ReorderSheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();

  function moveItem(fromIndex: number, toIndex: number) {
    const ids = items.map(item => item.id);
    const [movedId] = ids.splice(fromIndex, 1);
    ids.splice(toIndex, 0, movedId);
    onReorder(ids);
  }

  function renderMoveButton(index: number, direction: 'up' | 'down') {
    const isUp = direction === 'up';
    const boundaryIndex = isUp ? 0 : items.length - 1;
    const moveToBoundary = () => moveItem(index, boundaryIndex);
    return (
      <IconButton
        icon={`arrow-${direction}`}
        label={t(`common.reorder.${direction}.step`, { name: items[index].title })}
        disabled={index === boundaryIndex}
        accessibilityActions={[
          { name: 'moveToBoundary', label: t(`common.reorder.${direction}.boundary`) },
        ]}
        onAccessibilityAction={moveToBoundary}
        onLongPress={moveToBoundary}
        onPress={() => moveItem(index, isUp ? index - 1 : index + 1)}
      />
    );
  }

  return (
    <BottomSheet
      sheet={sheet}
      title={title}
      footer={<Button label={t('common.done')} onPress={sheet.close} />}
    >
      <HelperText text={t('common.reorder.hint')} />
      <ListGroup>
        {items.map(({ id, ...rowProps }, index) => (
          <ListRow
            key={id}
            {...rowProps}
            trailing={
              <View style={styles.buttons}>
                {renderMoveButton(index, 'up')}
                {renderMoveButton(index, 'down')}
              </View>
            }
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
