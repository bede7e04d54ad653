import Check from 'lucide-react-native/icons/check';
import Hand from 'lucide-react-native/icons/hand';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useSpokenTest } from '../../hooks/learning/useSpokenTest';
import { formatCharacterNames } from '../../memory/lineText';
import { truncateToLastWords } from '../../memory/words';
import { getCuedLine } from '../../services/learning/part';
import { MicrophoneSheet } from '../audio/MicrophoneSheet';
import { LineCue } from '../learning/LineCue';
import { SpeakerHeading } from '../practice/SpeakerHeading';
import {
  AppText,
  Banner,
  Card,
  Chip,
  ChipGroup,
  ControlPanel,
  CueLamp,
  PanelButton,
  PanelHint,
  PanelMainButton,
} from '../ui';
import { AnswerCard } from './AnswerCard';
import { TestFrame, type TestModeProps } from './TestFrame';

/** Keeps the latest words of a long speech on screen. */
const TRANSCRIPT_WORD_COUNT = 20;

const LAMPS = {
  paused: { state: 'off', label: 'Paused' },
  cue: { state: 'standby', label: 'Stand by' },
  listening: { state: 'go', label: 'Go. Listening' },
} as const;

export function SpokenTest(props: TestModeProps): ReactElement {
  const { run, preferences } = props;
  const { part, line, lastAnswer } = run;
  const { holdsForPauses } = preferences.value;
  const test = useSpokenTest(run, holdsForPauses);
  const switchToTyping = (): void => preferences.update({ input: 'typed' });
  return (
    <TestFrame
      {...props}
      onEndRequest={test.pause}
      footer={
        <>
          {test.errorMessage === null ? (
            <ChipGroup isCentered>
              <Chip
                icon={Hand}
                label="Hold for my pauses"
                isSelected={holdsForPauses}
                onPress={() =>
                  preferences.update({ holdsForPauses: !holdsForPauses })
                }
              />
            </ChipGroup>
          ) : (
            <Banner message={test.errorMessage} />
          )}
          <ControlPanel
            status={
              <>
                <CueLamp {...LAMPS[test.phase]} />
                <PanelHint>Say “Line” if you dry</PanelHint>
              </>
            }
          >
            <PanelButton
              icon={Keyboard}
              label="Type instead"
              onPress={switchToTyping}
            />
            {test.phase === 'paused' ? (
              <PanelMainButton
                icon={Play}
                label="Resume"
                onPress={test.start}
              />
            ) : (
              <PanelMainButton
                icon={Pause}
                label="Pause"
                onPress={test.pause}
              />
            )}
            <PanelButton
              icon={Check}
              label="Score it now"
              isDisabled={test.phase !== 'listening'}
              onPress={test.finishLine}
            />
          </ControlPanel>
        </>
      }
    >
      {line && (
        <>
          <LineCue
            content={part.content}
            {...getCuedLine(part.content, line)}
          />
          <Card isHighlighted>
            <SpeakerHeading
              isMine
              speakerName={formatCharacterNames(
                part.content,
                line.characterIds,
              )}
              detail="Your line"
            />
            <AppText
              variant="currentLine"
              tone={test.transcript ? 'text' : 'quiet'}
            >
              {test.transcript
                ? truncateToLastWords(
                    test.transcript,
                    part.content.script.language,
                    TRANSCRIPT_WORD_COUNT,
                  )
                : 'Say it from memory'}
            </AppText>
          </Card>
        </>
      )}
      {lastAnswer && (
        <AnswerCard
          key={lastAnswer.id}
          part={part}
          attemptId={run.attempt.id}
          answer={lastAnswer}
          heading="Previous line"
        />
      )}
      <MicrophoneSheet
        needsWords
        microphone={test.microphone}
        fallbackLabel="Type my lines instead"
        onFallback={switchToTyping}
      />
    </TestFrame>
  );
}
