import clamp from 'lodash/clamp';
import round from 'lodash/round';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Circle from 'lucide-react-native/icons/circle';
import Film from 'lucide-react-native/icons/film';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Speech from 'lucide-react-native/icons/speech';
import Square from 'lucide-react-native/icons/square';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../constants/format';
import type { SelfTape } from '../../hooks/tape/useSelfTape';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { PROMPTER_SPEED_RANGE } from '../../rehearsal/tape/pacing';
import type { LevelVerdict } from '../../rehearsal/tape/soundCheck';
import { darkPalette } from '../../theme/palettes';
import { space } from '../../theme/tokens';
import {
  AppText,
  ControlPanel,
  CueLamp,
  PanelButton,
  PanelMainButton,
} from '../ui';
import { LEVEL_VERDICTS } from './levelVerdicts';
import type { TapeSheetName } from './TapeSheets';

interface TapePanelProps {
  tape: SelfTape;
  verdict: LevelVerdict;
  onOpenSheet(name: TapeSheetName): void;
}

function TakeStatus({
  tape: { state, takeName },
}: Pick<TapePanelProps, 'tape'>): ReactElement {
  const now = useCurrentTime(time =>
    state.phase === 'recording'
      ? time + 1000 - ((time - state.startTime) % 1000)
      : null,
  );
  switch (state.phase) {
    case 'idle':
      return <CueLamp state="off" label={takeName} />;
    case 'saving':
      return <CueLamp state="off" label="Saving" />;
    case 'recording': {
      const seconds = Math.floor((now - state.startTime) / 1000);
      const label = `${takeName} · ${formatDuration(seconds)}`;
      return <CueLamp state="recording" label={label} />;
    }
    default:
      return <CueLamp state="standby" label="Stand by" />;
  }
}

function TakeControls({
  tape: { state, preferences, stopTake },
}: Pick<TapePanelProps, 'tape'>): ReactElement {
  const { min, max, step } = PROMPTER_SPEED_RANGE;
  const speed = preferences.value.prompterSpeed;
  const changeSpeed = (change: number): void =>
    preferences.update({
      prompterSpeed: clamp(round(speed + change, 1), min, max),
    });
  return (
    <>
      <PanelButton
        icon={Minus}
        label="Slower"
        isDisabled={speed <= min}
        onPress={() => changeSpeed(-step)}
      />
      <PanelMainButton
        icon={Square}
        label="Stop"
        fill="dangerFill"
        isDisabled={state.phase === 'saving'}
        onPress={stopTake}
      />
      <PanelButton
        icon={Plus}
        label="Faster"
        isDisabled={speed >= max}
        onPress={() => changeSpeed(step)}
      />
    </>
  );
}

export function TapePanel({
  tape,
  verdict,
  onOpenSheet,
}: TapePanelProps): ReactElement {
  const { summary, color } = LEVEL_VERDICTS[verdict];
  const speed = tape.preferences.value.prompterSpeed;
  const status = (
    <>
      <View>
        <TakeStatus tape={tape} />
      </View>
      <View style={styles.sound}>
        <View>
          <AudioLines size={16} color={darkPalette[color]} />
        </View>
        <AppText variant="captionBold" tone="quiet" numberOfLines={1}>
          {summary}
        </AppText>
        {speed !== 1 && (
          <AppText variant="captionBold" style={styles.speed}>
            {speed.toFixed(1)}×
          </AppText>
        )}
      </View>
    </>
  );
  if (tape.state.phase !== 'idle') {
    return (
      <ControlPanel status={status}>
        <TakeControls tape={tape} />
      </ControlPanel>
    );
  }
  return (
    <ControlPanel status={status}>
      <PanelButton
        icon={SwitchCamera}
        label="Camera"
        onPress={() => onOpenSheet('camera')}
      />
      <PanelButton
        icon={Speech}
        label="Reader"
        onPress={() => onOpenSheet('reader')}
      />
      <PanelMainButton
        icon={Circle}
        label="Record"
        fill="dangerFill"
        isDisabled={!tape.isCameraReady}
        onPress={tape.startTake}
      />
      <PanelButton
        icon={ScrollText}
        label="Prompter"
        onPress={() => onOpenSheet('prompter')}
      />
      <PanelButton icon={Film} label="Takes" onPress={tape.onOpenTakes} />
    </ControlPanel>
  );
}

const styles = StyleSheet.create({
  sound: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  speed: { flexShrink: 0 },
});
