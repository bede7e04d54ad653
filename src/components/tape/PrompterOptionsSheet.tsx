import round from 'lodash/round';
import type { ReactElement } from 'react';
import type { SelfTape } from '../../hooks/tape/useSelfTape';
import { PROMPTER_SPEED_RANGE } from '../../rehearsal/tape/pacing';
import { OptionSection, Segments, Sheet, SliderField, ToggleRow } from '../ui';
import { OptionHint } from './OptionHint';

const POSITION_LABELS = {
  x: ['Left', 'Centre', 'Right'],
  y: ['Top', 'Middle', 'Bottom'],
};

export function PrompterOptionsSheet({
  tape: { preferences, details, prompterPosition, movePrompter },
  onClose,
}: {
  tape: SelfTape;
  onClose(): void;
}): ReactElement {
  const { value, update } = preferences;
  const axis = details.isPortrait ? 'y' : 'x';
  return (
    <Sheet title="Teleprompter" isPadded={false} onClose={onClose}>
      <ToggleRow
        title="Show the teleprompter"
        value={value.hasPrompter}
        onChange={hasPrompter => update({ hasPrompter })}
      />
      <OptionSection title="Text">
        <SliderField
          {...PROMPTER_SPEED_RANGE}
          label="Speed"
          value={value.prompterSpeed}
          valueText={`${value.prompterSpeed.toFixed(1)}×`}
          onChange={speed => update({ prompterSpeed: round(speed, 1) })}
        />
        <SliderField
          label="Size"
          value={value.prompterFontSize}
          valueText={String(value.prompterFontSize)}
          min={18}
          max={48}
          step={2}
          onChange={prompterFontSize => update({ prompterFontSize })}
        />
      </OptionSection>
      <OptionSection title="Position">
        <Segments
          label="Position"
          options={POSITION_LABELS[axis].map((label, index) => ({
            label,
            value: index / 2,
          }))}
          value={prompterPosition[axis]}
          onChange={fraction => movePrompter({ x: 0, y: 0, [axis]: fraction })}
        />
        <OptionHint>
          Or drag it. Beside the lens, it keeps your eyeline steady.
        </OptionHint>
      </OptionSection>
    </Sheet>
  );
}
