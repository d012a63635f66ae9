import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SheetState } from '../hooks/useSheet';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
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

  return (
    <BottomSheet
      sheet={sheet}
      title={title}
      footer={<Button label={t('common.done')} onPress={sheet.close} />}
    >
      <ListGroup>
        {items.map(({ id, ...rowProps }, index) => (
          <ListRow
            key={id}
            {...rowProps}
            trailing={
              <View style={styles.buttons}>
                <IconButton
                  icon="arrow-up"
                  label={t('common.moveUp', { name: rowProps.title })}
                  disabled={index === 0}
                  onPress={() => moveItem(index, index - 1)}
                />
                <IconButton
                  icon="arrow-down"
                  label={t('common.moveDown', { name: rowProps.title })}
                  disabled={index === items.length - 1}
                  onPress={() => moveItem(index, index + 1)}
                />
              </View>
            }
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
