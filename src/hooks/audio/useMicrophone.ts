import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { LineListener } from '../../rehearsal/LineListener';
import { onlineRecognitionConsentDefinition } from '../../services/rehearsal/rehearsalValues';
import {
  SpeechAccess,
  type SpeechAccessState,
} from '../../services/rehearsal/SpeechAccess';
import { useIsScreenFocused } from '../useIsScreenFocused';
import { useSession } from '../useServices';

export interface Microphone extends SpeechAccessState {
  /** Call `access.request` before listening, and render MicrophoneSheet for its questions. */
  access: SpeechAccess;
  listener: LineListener;
}

/** `access` and `listener` are stable, and keep the `language` of the first render. */
export function useMicrophone(language: string): Microphone {
  const { devices, localValues } = useSession();
  const isFocused = useIsScreenFocused();
  const [access] = useState(
    () =>
      new SpeechAccess(
        devices.recognizer,
        localValues.getValue(onlineRecognitionConsentDefinition),
        language,
      ),
  );
  const [listener] = useState(
    () => new LineListener(devices.clock, access.openInput),
  );

  useEffect(
    () => (isFocused ? () => access.cancelRequest() : undefined),
    [access, isFocused],
  );
  useEffect(() => () => listener.stop(), [listener]);

  return { ...useStore(access.state), access, listener };
}
