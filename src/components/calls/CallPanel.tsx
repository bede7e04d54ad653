import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import type { CallEngine } from '../../services/calls/CallEngine';
import type { CallState } from '../../services/calls/callState';
import { CALL_LIMITS } from '../../types/call';
import {
  AppText,
  ControlPanel,
  CueLamp,
  PanelButton,
  PanelMainButton,
} from '../ui';

interface CallPanelProps {
  engine: CallEngine;
  state: CallState;
  onToggleCamera(): void;
  onLeave(): void;
}

function CallLamp({
  status,
  call,
}: Pick<CallState, 'status' | 'call'>): ReactElement {
  if (status !== 'joined' || !call) {
    return <CueLamp state="standby" label="Joining…" />;
  }
  const participantCount = Object.keys(call.participants).length;
  if (participantCount > 1) {
    return <CueLamp state="go" label={`${participantCount} in the call`} />;
  }
  return (
    <CueLamp
      state="standby"
      label={call.state === 'ringing' ? 'Ringing…' : 'Only you'}
    />
  );
}

export function CallPanel({
  engine,
  state,
  onToggleCamera,
  onLeave,
}: CallPanelProps): ReactElement {
  const { status, call, isMuted, isCameraRequested, isSpeakerOn } = state;
  const cameraCount = Object.values(call?.participants ?? {}).filter(
    ({ hasCamera }) => hasCamera,
  ).length;
  return (
    <ControlPanel
      status={
        <>
          <CallLamp status={status} call={call} />
          <AppText variant="caption" tone="quiet" maxFontSizeMultiplier={1.2}>
            {cameraCount} of {CALL_LIMITS.cameraCount} cameras
          </AppText>
        </>
      }
    >
      <PanelButton
        icon={isMuted ? MicOff : Mic}
        label="Mute"
        isActive={isMuted}
        onPress={() => engine.setMuted(!isMuted)}
      />
      <PanelButton
        icon={isCameraRequested ? Video : VideoOff}
        label="Camera"
        isActive={isCameraRequested}
        onPress={onToggleCamera}
      />
      <PanelMainButton
        icon={PhoneOff}
        label="Leave the call"
        fill="dangerFill"
        onPress={onLeave}
      />
      <PanelButton
        icon={SwitchCamera}
        label="Flip"
        isDisabled={!isCameraRequested}
        onPress={() => engine.flipCamera()}
      />
      <PanelButton
        icon={Volume2}
        label="Speaker"
        isActive={isSpeakerOn}
        onPress={() => engine.setSpeakerOn(!isSpeakerOn)}
      />
    </ControlPanel>
  );
}
