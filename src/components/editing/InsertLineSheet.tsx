import type { ReactElement } from 'react';
import { useDevices } from '../../hooks/useServices';
import {
  getLinePosition,
  insertLine,
} from '../../services/editing/lineChanges';
import type { LineEditSheetProps } from './LineEditSheetProps';
import { LineFormSheet } from './LineFormSheet';

export function InsertLineSheet({
  content,
  line,
  editor,
  onClose,
  side,
}: LineEditSheetProps & { side: 'before' | 'after' }): ReactElement {
  const { createId } = useDevices();
  return (
    <LineFormSheet
      title="New line"
      content={content}
      initialBody={{ kind: 'dialogue', characterIds: [], text: '' }}
      onSubmit={(body, characterChanges) => {
        const { sceneId, index } = getLinePosition(content, line);
        const position = {
          sceneId,
          index: side === 'after' ? index + 1 : index,
        };
        return editor.apply('Line added', [
          ...characterChanges,
          insertLine(content, position, createId(), body),
        ]);
      }}
      onClose={onClose}
    />
  );
}
