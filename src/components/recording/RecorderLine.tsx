import type { ReactElement } from 'react';
import type { CueRecording } from '../../hooks/recording/useCueRecorder';
import { formatCharacterNames } from '../../memory/lineText';
import type { ScriptContent } from '../../types/script';
import { CueLine } from '../practice/CueLine';
import { CurrentLineCard } from '../practice/CurrentLineCard';
import { FollowingScrollView } from '../practice/FollowingScrollView';

interface RecorderLineProps {
  content: ScriptContent;
  cueRecording: CueRecording;
}

export function RecorderLine({
  content,
  cueRecording: { item, index, items, progress },
}: RecorderLineProps): ReactElement {
  const { line, cue } = item;
  return (
    <FollowingScrollView
      key={line.id}
      progress={progress}
      header={
        cue && (
          <CueLine
            speakerName={formatCharacterNames(content, cue.characterIds)}
            text={cue.text}
          />
        )
      }
    >
      <CurrentLineCard
        speakerName={formatCharacterNames(content, line.characterIds)}
        detail={`Line ${index + 1} of ${items.length}`}
        isMine
        text={line.text}
        language={content.script.language}
      />
    </FollowingScrollView>
  );
}
