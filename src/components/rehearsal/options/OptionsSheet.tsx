import round from 'lodash/round';
import FastForward from 'lucide-react-native/icons/fast-forward';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Scissors from 'lucide-react-native/icons/scissors';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { formatCount } from '../../../constants/format';
import type { Rehearsal } from '../../../hooks/rehearsal/useRehearsal';
import { isWholeScene } from '../../../rehearsal/runningOrder';
import {
  HideLevelSlider,
  HideMethodSegments,
} from '../../practice/HidingControls';
import { OptionSection, Row, Sheet, SliderField, ToggleRow } from '../../ui';
import { AdvanceOptions } from './AdvanceOptions';

interface OptionsSheetProps {
  rehearsal: Rehearsal;
  onChooseRange?(): void;
  onClose(): void;
}

export function OptionsSheet({
  rehearsal,
  onChooseRange,
  onClose,
}: OptionsSheetProps): ReactElement {
  const { preferences, modes, selection, run, updateModes } = rehearsal;
  const { value, update } = preferences;
  return (
    <Sheet title="Rehearsal options" isPadded={false} onClose={onClose}>
      <AdvanceOptions rehearsal={rehearsal} />

      <OptionSection title="Partner">
        <SliderField
          label="Pace"
          value={value.rate}
          valueText={`${value.rate.toFixed(1)}×`}
          min={0.6}
          max={1.5}
          step={0.1}
          onChange={rate => update({ rate: round(rate, 1) })}
        />
        <SliderField
          label="Pick-up delay"
          value={value.pickupDelayMs}
          valueText={`${(value.pickupDelayMs / 1000).toFixed(1)} s`}
          min={0}
          max={2000}
          step={100}
          onChange={pickupDelayMs => update({ pickupDelayMs })}
        />
      </OptionSection>
      <ToggleRow
        icon={Users}
        title="A friend reads live"
        subtitle="Every other part. Cuelight follows you both"
        value={modes.isFriendReading}
        onChange={isFriendReading => updateModes({ isFriendReading })}
      />

      <OptionSection title="When my lines are hidden">
        <HideMethodSegments
          value={value.hideMethod}
          onChange={hideMethod => update({ hideMethod, hidesLines: true })}
        />
        {value.hideMethod === 'words' && (
          <HideLevelSlider
            value={value.hideLevel}
            onChange={hideLevel => update({ hideLevel, hidesLines: true })}
          />
        )}
      </OptionSection>

      <OptionSection title="This run" />
      {onChooseRange && (
        <Row
          icon={ListOrdered}
          title="Lines to run"
          subtitle={
            isWholeScene(selection)
              ? 'Whole scene'
              : formatCount(run.steps.length, 'line')
          }
          hasChevron
          onPress={onChooseRange}
        />
      )}
      <ToggleRow
        icon={Scissors}
        title="Cue to cue"
        subtitle="Only your lines and the end of each cue"
        value={modes.isCueToCue}
        onChange={isCueToCue => updateModes({ isCueToCue })}
      />
      <ToggleRow
        icon={FastForward}
        title="Speed run"
        subtitle="Your partner races, with no gaps"
        value={modes.isSpeedRun}
        onChange={isSpeedRun => updateModes({ isSpeedRun })}
      />
    </Sheet>
  );
}
