import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { getHoldScope } from '../../rehearsal/holds';
import { TestTurn } from '../../rehearsal/TestTurn';
import { getCuedLine } from '../../services/learning/part';
import { defineHolds } from '../../services/rehearsal/rehearsalValues';
import { getUserMessage } from '../../types/errors';
import type { MicrophoneError } from '../../types/speech';
import { useAudioUsage } from '../audio/useAudioUsage';
import { useMicrophone, type Microphone } from '../audio/useMicrophone';
import { useNeutralVoice } from '../audio/useNeutralVoice';
import { useLocalValue } from '../useLocalValue';
import { useOnScreenHidden } from '../useOnScreenHidden';
import { useWakeLock } from '../useWakeLock';
import type { TestRun } from './useTestRun';

const ERROR_MESSAGES: Record<MicrophoneError | 'noWords', string> = {
  interrupted:
    'Paused for a call or a change of audio. Your results so far are saved.',
  unavailable:
    'The microphone stopped. Close any other app that is using it and resume, or type instead.',
  noWords:
    'This device can’t recognize your words just now. Type your lines instead.',
};

interface SpokenTest {
  phase: 'paused' | 'cue' | 'listening';
  transcript: string;
  errorMessage: string | null;
  microphone: Microphone;
  start(): void;
  pause(): void;
  finishLine(): void;
}

/** Runs a test hands-free, from the moment that it mounts. */
export function useSpokenTest(
  run: TestRun,
  holdsForPauses: boolean,
): SpokenTest {
  const { content } = run.part;
  const microphone = useMicrophone(content.script.language);
  const { access, listener } = microphone;
  const voice = useNeutralVoice(content);
  const holds = useLocalValue(defineHolds(content.script.id)).value;
  const [isStarted, setIsStarted] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  /** Null until the microphone opens for the current line. */
  const [transcript, setTranscript] = useState<string | null>(null);
  const turnRef = useRef<TestTurn>(null);

  const lacksWords = microphone.engine === 'levels';
  const isRunning = isStarted && !lacksWords;
  const isListening = transcript !== null;
  const isHeld =
    holdsForPauses || (!!run.line && getHoldScope(holds, run.line) !== 'none');
  const pause = (message: string | null = null): void => {
    listener.stop();
    setIsStarted(false);
    setErrorMessage(message);
  };
  const start = (): void =>
    access.request(() => {
      setErrorMessage(null);
      setIsStarted(true);
    });

  const createTurn = useEffectEvent(() => {
    const { line } = run;
    if (!line || !isRunning) {
      return null;
    }
    const { cue } = getCuedLine(content, line);
    return new TestTurn({
      line,
      cue,
      language: content.script.language,
      holdsForPauses: isHeld,
      isCueSaid: cue?.id === run.lastAnswer?.id,
      isFollowedByOwnLine:
        !!run.nextLine && getCuedLine(content, run.nextLine).cue === line,
      voice,
      listener,
      onTranscript: setTranscript,
      onAnswer: answerText =>
        void run
          .submitAnswer(answerText, 'spoken')
          .catch((error: unknown) => pause(getUserMessage(error))),
      onError: error => pause(ERROR_MESSAGES[error]),
    });
  });
  useEffect(() => {
    const turn = createTurn();
    turnRef.current = turn;
    turn?.run();
    return () => {
      turn?.stop();
      setTranscript(null);
    };
  }, [isRunning, run.line?.id, run.line?.text]);
  useEffect(
    () => listener.setHoldsForPauses(isHeld),
    [listener, isHeld, isListening],
  );

  const startOnMount = useEffectEvent(start);
  useEffect(() => startOnMount(), []);
  useOnScreenHidden(() => isRunning && pause());
  useAudioUsage('recording');
  useWakeLock(isRunning);

  const runningPhase = isListening ? 'listening' : 'cue';
  return {
    phase: isRunning ? runningPhase : 'paused',
    transcript: transcript ?? '',
    errorMessage: lacksWords ? ERROR_MESSAGES.noWords : errorMessage,
    microphone,
    start,
    pause: () => pause(),
    finishLine: () => turnRef.current?.finish(),
  };
}
