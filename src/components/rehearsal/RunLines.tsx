import { useMemo, type ReactElement } from 'react';
import type { Rehearsal } from '../../hooks/rehearsal/useRehearsal';
import { formatCharacterNames } from '../../memory/lineText';
import { tokenizeWords } from '../../memory/words';
import { estimateDurationMs } from '../../rehearsal/lineDuration';
import type { Step } from '../../rehearsal/runningOrder';
import { ChosenAction } from '../analysis/ChosenAction';
import { CountdownBar } from '../practice/CountdownBar';
import { CueLine } from '../practice/CueLine';
import { CurrentLineCard } from '../practice/CurrentLineCard';
import { FollowingScrollView } from '../practice/FollowingScrollView';
import { LineView } from '../script/LineView';

const MAX_LEAD_IN_LINE_COUNT = 2;
const MAX_LEAD_IN_ROW_COUNT = 4;

/** The current line, under its cue and the action between them. */
export function RunLines({
  rehearsal: { content, run, preferences, playbackRate },
  step,
}: {
  rehearsal: Rehearsal;
  step: Step;
}): ReactElement {
  const { language } = content.script;
  const { advanceMode, pauseSeconds, hidesLines, hideMethod, hideLevel } =
    preferences.value;
  const cueStep = run.steps[run.stepIndex - 1];
  const text = step.isExcerpt ? `… ${step.spokenText}` : step.line.text;
  const words = useMemo(() => tokenizeWords(text, language), [text, language]);
  const spokenLength = words[run.spokenWordCount - 1]?.end ?? 0;
  const isWaitingForLine = run.phase === 'running' && run.isLive;
  const isPlayingCue = run.phase === 'running' && !run.isLive;

  const pauseMs =
    isWaitingForLine && advanceMode === 'pause'
      ? 1000 * pauseSeconds
      : undefined;

  return (
    <FollowingScrollView
      key={run.turnId}
      progress={spokenLength / text.length}
      playbackDurationMs={
        isPlayingCue
          ? estimateDurationMs(text, language) / playbackRate
          : pauseMs
      }
      onPress={isWaitingForLine ? () => run.runner.skipForward() : undefined}
      header={
        <>
          {cueStep && (
            <CueLine
              speakerName={cueStep.speakerName}
              text={cueStep.line.text}
            />
          )}
          {step.leadInLines.slice(-MAX_LEAD_IN_LINE_COUNT).map(line => (
            <LineView
              key={line.id}
              line={line}
              speakerName={formatCharacterNames(content, line.characterIds)}
              numberOfLines={MAX_LEAD_IN_ROW_COUNT}
            />
          ))}
        </>
      }
    >
      <CurrentLineCard
        speakerName={step.speakerName}
        detail={step.isMine ? 'Your line' : undefined}
        isMine={step.isMine}
        text={text}
        language={language}
        hiding={
          step.isMine && hidesLines
            ? { method: hideMethod, level: hideLevel }
            : undefined
        }
        spokenWordCount={run.spokenWordCount}
        promptedWordCount={run.promptedWordCount}
      >
        {step.isMine && (
          <ChosenAction scriptId={content.script.id} lineId={step.line.id} />
        )}
        {pauseMs !== undefined && (
          <CountdownBar key={run.promptedWordCount} durationMs={pauseMs} />
        )}
      </CurrentLineCard>
    </FollowingScrollView>
  );
}
