import { useState, type ReactElement } from 'react';
import {
  changeLine,
  pickChangedFields,
} from '../../services/editing/lineChanges';
import type { Line } from '../../types/script';
import type { LineEditSheetProps } from './LineEditSheetProps';
import { LineFormSheet } from './LineFormSheet';

function describeConcurrentChange(
  baseLine: Line,
  currentLine: Line | undefined,
): string | undefined {
  if (!currentLine) {
    return 'Someone has just cut this line. Saving brings it back.';
  }
  return currentLine.text === baseLine.text
    ? undefined
    : `Someone has just changed this line to “${currentLine.text}”. Saving replaces that.`;
}

export function EditLineSheet({
  content,
  line,
  editor,
  onClose,
}: LineEditSheetProps): ReactElement {
  // The edit's base is the line as it was on opening, whatever arrives while the user types.
  const [baseLine] = useState(line);
  const currentLine = content.linesById.get(line.id);
  return (
    <LineFormSheet
      title="Edit line"
      content={content}
      initialBody={baseLine}
      notice={describeConcurrentChange(baseLine, currentLine)}
      onSubmit={async (body, characterChanges) => {
        const fields = {
          ...pickChangedFields(baseLine, body),
          ...(!currentLine && { isDeleted: false }),
        };
        if (Object.keys(fields).length > 0) {
          await editor.apply('Line edited', [
            ...characterChanges,
            changeLine(baseLine, fields),
          ]);
        }
      }}
      onClose={onClose}
    />
  );
}
