import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import type { CallMedia } from '../../device/callDevices';
import type { CapturePermissions } from '../../device/tapeDevices';
import { CallEngine } from '../../services/calls/CallEngine';
import type { CallIntent } from '../../types/call';
import { useSession } from '../useServices';
import { useWakeLock } from '../useWakeLock';
import { useHandledCalls } from './useHandledCalls';

interface CallOptions extends Partial<CapturePermissions> {
  troupeId: string;
  intent: CallIntent;
  media: CallMedia;
}

/** Keeps the user in the call while mounted, once the microphone is permitted. */
export function useCallEngine({
  troupeId,
  intent,
  media,
  hasCamera = false,
  hasMicrophone = false,
}: CallOptions): CallEngine | null {
  const session = useSession();
  const [engine, setEngine] = useState<CallEngine | null>(null);
  const markHandled = useEffectEvent(useHandledCalls().markHandled);
  useWakeLock();

  useEffect(() => {
    if (!hasMicrophone) {
      return undefined;
    }
    const newEngine = new CallEngine(session, media, troupeId);
    setEngine(newEngine);
    newEngine.state.subscribe(({ call }, previous) => {
      if (call && !previous.call) {
        markHandled(call);
      }
    });
    const subscription = AppState.addEventListener('change', status =>
      newEngine.setInForeground(status !== 'background'),
    );
    void newEngine.open(intent);
    return () => {
      subscription.remove();
      newEngine.close();
    };
  }, [session, media, troupeId, intent, hasMicrophone]);

  useEffect(() => engine?.setCameraOn(hasCamera), [engine, hasCamera]);
  return engine;
}
