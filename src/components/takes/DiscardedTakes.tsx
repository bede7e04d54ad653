import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { formatCount } from '../../constants/format';
import { useTakeEditor } from '../../hooks/tape/useTakeEditor';
import {
  DISCARD_RETENTION_DAYS,
  formatTakeName,
} from '../../services/tape/takes';
import type { Take } from '../../types/take';
import { Button, Chip, Row, RowGroup, Sheet } from '../ui';
import { DeleteTakesSheet } from './DeleteTakesSheet';
import { describeTakeWithScene } from './takeText';

/** A row that opens the discarded takes, to restore them or delete them for good. */
export function DiscardedTakes({
  takes,
}: {
  takes: readonly Take[];
}): ReactElement | null {
  const editor = useTakeEditor();
  const [sheetName, setSheetName] = useState<'list' | 'delete' | null>(null);
  const closeSheet = (): void => setSheetName(null);
  if (takes.length === 0) {
    return null;
  }
  return (
    <>
      <RowGroup>
        <Row
          icon={Trash}
          title="Discarded"
          subtitle={`${formatCount(takes.length, 'take')} · deleted after ${DISCARD_RETENTION_DAYS} days`}
          hasChevron
          onPress={() => setSheetName('list')}
        />
      </RowGroup>
      {sheetName === 'list' && (
        <Sheet
          title="Discarded takes"
          isPadded={false}
          onClose={closeSheet}
          footer={
            <Button
              variant="danger"
              label="Delete now"
              onPress={() => setSheetName('delete')}
            />
          }
        >
          {takes.map(take => (
            <Row
              key={take.id}
              title={formatTakeName(take)}
              subtitle={describeTakeWithScene(take)}
              trailing={
                <Chip
                  label="Restore"
                  accessibilityLabel={`Restore ${formatTakeName(take)}`}
                  onPress={() => {
                    closeSheet();
                    editor.update(take, { discardedAt: null });
                  }}
                />
              }
            />
          ))}
        </Sheet>
      )}
      {sheetName === 'delete' && (
        <DeleteTakesSheet takes={takes} onClose={closeSheet} />
      )}
    </>
  );
}
