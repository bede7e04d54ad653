import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

interface MenuSheetItem {
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress(): void;
}

interface MenuSheetProps {
  title: string;
  /** False entries are skipped, so an item can be conditional. */
  items: readonly (MenuSheetItem | false)[];
  /** Runs before the chosen item's `onPress`. */
  onClose(): void;
}

export function MenuSheet({
  title,
  items,
  onClose,
}: MenuSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose} isPadded={false}>
      <RowGroup>
        {items
          .filter(item => item !== false)
          .map(item => (
            <Row
              key={item.title}
              {...item}
              onPress={() => {
                onClose();
                item.onPress();
              }}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}
