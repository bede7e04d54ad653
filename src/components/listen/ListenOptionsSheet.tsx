import round from 'lodash/round';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement, ReactNode } from 'react';
import type { Listening } from '../../hooks/listen/useListening';
import { AppText, OptionSection, Row, Sheet, SliderField } from '../ui';

interface ListenOptionsSheetProps {
  listening: Listening;
  onClose(): void;
  /** Rows that choose what plays. */
  children?: ReactNode;
}

export function ListenOptionsSheet({
  listening: { player, settings, updatePreferences },
  onClose,
  children,
}: ListenOptionsSheetProps): ReactElement {
  return (
    <Sheet title="Listen options" isPadded={false} onClose={onClose}>
      <OptionSection title="Pace">
        <SliderField
          label="Speed"
          value={settings.rate}
          valueText={`${settings.rate}×`}
          min={0.5}
          max={2}
          step={0.05}
          onChange={rate => updatePreferences({ rate: round(rate, 2) })}
        />
        <SliderField
          label="Gap"
          value={settings.gapScale}
          valueText={`${Math.round(100 * settings.gapScale)}%`}
          min={0.5}
          max={3}
          step={0.1}
          onChange={scale => updatePreferences({ gapScale: round(scale, 1) })}
        />
        <AppText variant="caption" tone="quiet">
          At 100%, a gap is as long as your recording of the line, or as long as
          it takes at a natural pace.
        </AppText>
      </OptionSection>

      <OptionSection title="What plays" />
      {children}
      <Row
        icon={RotateCcw}
        title="Back to the top"
        onPress={() => {
          player.seekTo(0);
          onClose();
        }}
      />
    </Sheet>
  );
}
