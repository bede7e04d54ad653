import type { ReactElement } from 'react';
import type { Rehearsal } from '../../../hooks/rehearsal/useRehearsal';
import { useLocalValue } from '../../../hooks/useLocalValue';
import { getHoldScope, setHoldScope } from '../../../rehearsal/holds';
import { onlineRecognitionConsentDefinition } from '../../../services/rehearsal/rehearsalValues';
import { OptionSection, Segments, SliderField, ToggleRow } from '../../ui';

const ADVANCE_MODES = [
  { value: 'speech', label: 'Speech' },
  { value: 'tap', label: 'Tap' },
  { value: 'pause', label: 'Fixed pause' },
] as const;

const HOLD_SCOPES = [
  { value: 'none', label: 'Off' },
  { value: 'line', label: 'This line' },
  { value: 'scene', label: 'This scene' },
] as const;

export function AdvanceOptions({
  rehearsal: { preferences, holds, run },
}: {
  rehearsal: Rehearsal;
}): ReactElement {
  const consent = useLocalValue(onlineRecognitionConsentDefinition);
  const { advanceMode, pauseSeconds } = preferences.value;
  const { step } = run;
  return (
    <>
      <OptionSection title="Advance on">
        <Segments
          label="Advance on"
          options={ADVANCE_MODES}
          value={advanceMode}
          onChange={mode => preferences.update({ advanceMode: mode })}
        />
        {advanceMode === 'pause' && (
          <SliderField
            label="Time for my line"
            value={pauseSeconds}
            valueText={`${pauseSeconds} s`}
            min={1}
            max={30}
            step={1}
            onChange={seconds => preferences.update({ pauseSeconds: seconds })}
          />
        )}
      </OptionSection>
      {advanceMode === 'speech' && consent.value.isAllowed !== null && (
        <ToggleRow
          title="Online recognition"
          subtitle="Sends what you say to the device's speech service"
          value={consent.value.isAllowed}
          onChange={isAllowed => consent.update({ isAllowed })}
        />
      )}
      {advanceMode === 'speech' && step && (
        <OptionSection title="Hold for my pauses">
          <Segments
            label="Hold for my pauses"
            options={HOLD_SCOPES.filter(
              ({ value }) => run.isLive || value !== 'line',
            )}
            value={getHoldScope(holds.value, step.line)}
            onChange={scope =>
              holds.update(setHoldScope(holds.value, step.line, scope))
            }
          />
        </OptionSection>
      )}
    </>
  );
}
