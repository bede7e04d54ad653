import type { ReactElement } from 'react';
import type { CuedLine } from '../../memory/fingerprint';
import { formatCharacterNames } from '../../memory/lineText';
import type { ScriptContent } from '../../types/script';
import { CueLine } from '../practice/CueLine';

/** The cue for a line, or its scene when the line opens it. */
export function LineCue({
  content,
  line,
  cue,
}: CuedLine & { content: ScriptContent }): ReactElement {
  if (cue) {
    return (
      <CueLine
        speakerName={formatCharacterNames(content, cue.characterIds)}
        text={cue.text}
      />
    );
  }
  const scene = content.scenes.find(({ id }) => id === line.sceneId);
  return (
    <CueLine speakerName={scene?.heading ?? ''} text="[You speak first.]" />
  );
}
