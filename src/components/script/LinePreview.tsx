import type { ReactElement } from 'react';
import { formatCharacterNames, isSpokenBy } from '../../memory/lineText';
import type { Line } from '../../types/script';
import { LineView } from './LineView';
import type { OpenScript } from './ScriptGate';

/** The props of every sheet that acts on one line. */
export interface LineSheetProps extends OpenScript {
  line: Line;
  onClose(): void;
}

/** The start of a line, at the top of a sheet that acts on it. */
export function LinePreview({
  content,
  role,
  line,
}: Omit<LineSheetProps, 'onClose'>): ReactElement {
  return (
    <LineView
      line={line}
      speakerName={formatCharacterNames(content, line.characterIds)}
      isMine={isSpokenBy(line, role.characterIds)}
      numberOfLines={3}
    />
  );
}
