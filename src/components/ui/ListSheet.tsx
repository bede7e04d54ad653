import { FlashList } from '@shopify/flash-list';
import type { ComponentProps, ReactElement } from 'react';
import { GroupItem } from './RowGroup';
import { Sheet } from './Sheet';

export const MAX_SHORT_LIST_LENGTH = 8;

interface ListSheetProps<Item> extends Pick<
  ComponentProps<typeof Sheet>,
  'title' | 'footer' | 'onClose'
> {
  items: readonly Item[];
  /** A long list is virtualized at full height; a short one takes only the height it needs. */
  isLong: boolean;
  header?: ReactElement;
  renderRow(item: Item, index: number): ReactElement;
}

export function ListSheet<Item>({
  items,
  isLong,
  header,
  renderRow,
  ...sheetProps
}: ListSheetProps<Item>): ReactElement {
  const renderItem = (
    item: Item,
    index: number,
    key?: number,
  ): ReactElement => (
    <GroupItem
      key={key}
      isFirst={index === 0}
      isLast={index === items.length - 1}
    >
      {renderRow(item, index)}
    </GroupItem>
  );
  return (
    <Sheet {...sheetProps} isPadded={false} isScrollable={!isLong}>
      {isLong ? (
        <FlashList
          data={items}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={header}
          renderItem={({ item, index }) => renderItem(item, index)}
        />
      ) : (
        <>
          {header}
          {items.map((item, index) => renderItem(item, index, index))}
        </>
      )}
    </Sheet>
  );
}
