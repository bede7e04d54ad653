import type { ReactElement } from 'react';
import { useDevices } from '../../hooks/useServices';
import {
  insertLine,
  type LinePosition,
} from '../../services/editing/lineChanges';
import type { LineEditSheetProps } from './LineEditSheetProps';
import { LineFormSheet } from './LineFormSheet';

interface InsertLineSheetProps extends Omit<LineEditSheetProps, 'line'> {
  position: LinePosition;
}

export function InsertLineSheet({
  content,
  editor,
  position,
  onClose,
}: InsertLineSheetProps): ReactElement {
  const { createId } = useDevices();
  return (
    <LineFormSheet
      title="New line"
      content={content}
      initialBody={{ kind: 'dialogue', characterIds: [], text: '' }}
      onSubmit={(body, characterChanges) =>
        editor.apply('Line added', [
          ...characterChanges,
          insertLine(content, position, createId(), body),
        ])
      }
      onClose={onClose}
    />
  );
}
