import Gauge from 'lucide-react-native/icons/gauge';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ComponentProps, ReactElement } from 'react';
import type { Listening } from '../../hooks/listen/useListening';
import {
  AppText,
  ControlPanel,
  CueLamp,
  PanelButton,
  PanelMainButton,
} from '../ui';

const PRESET_RATES = [0.75, 1, 1.25, 1.5] as const;
const IDLE_LABELS = { ready: 'Ready', paused: 'Paused', finished: 'Finished' };

function describeLamp({
  phase,
  segment,
}: Listening): ComponentProps<typeof CueLamp> {
  if (phase !== 'playing') {
    return { state: 'off', label: IDLE_LABELS[phase] };
  }
  return segment?.kind === 'gap'
    ? { state: 'go', label: 'Go. Your line' }
    : { state: 'standby', label: 'Playing' };
}

function getNextRate(rate: number): number {
  return PRESET_RATES.find(preset => preset > rate) ?? PRESET_RATES[0];
}

export function ListenPanel({
  listening,
}: {
  listening: Listening;
}): ReactElement {
  const { player, phase, settings, updatePreferences } = listening;
  const isPlaying = phase === 'playing';
  return (
    <ControlPanel
      status={
        <>
          <CueLamp {...describeLamp(listening)} />
          <AppText aria-live="polite" variant="captionBold" tone="quiet">
            {settings.rate}× speed
          </AppText>
        </>
      }
    >
      <PanelButton
        icon={Repeat}
        label="Loop"
        isActive={settings.isLooping}
        onPress={listening.toggleLoop}
      />
      <PanelButton
        icon={SkipBack}
        label="Back"
        onPress={() => player.skipBack()}
      />
      <PanelMainButton
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? 'Pause' : 'Play'}
        onPress={isPlaying ? () => player.pause() : listening.start}
      />
      <PanelButton
        icon={SkipForward}
        label="Skip"
        onPress={() => player.skipForward()}
      />
      <PanelButton
        icon={Gauge}
        label="Speed"
        onPress={() => updatePreferences({ rate: getNextRate(settings.rate) })}
      />
    </ControlPanel>
  );
}
