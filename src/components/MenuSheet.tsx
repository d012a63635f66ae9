import type { SheetState } from '../hooks/useSheet';
import { BottomSheet } from './BottomSheet';
import { ListGroup } from './ListGroup';
import { ListRow, type ListRowProps } from './ListRow';

export interface MenuItem extends ListRowProps {
  /** Runs after the sheet is hidden. */
  onPress(): void;
}

interface MenuSheetProps {
  sheet: SheetState;
  title: string;
  items: MenuItem[];
}

export function MenuSheet({ sheet, title, items }: MenuSheetProps) {
  return (
    <BottomSheet sheet={sheet} title={title}>
      <ListGroup>
        {items.map((item, index) => (
          <ListRow key={index} {...item} onPress={() => sheet.closeAndRun(item.onPress)} />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
