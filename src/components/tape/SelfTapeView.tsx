import { useState, type ReactElement } from 'react';
import {
  useSelfTape,
  type SelfTapeOptions,
} from '../../hooks/tape/useSelfTape';
import type { LevelVerdict } from '../../rehearsal/tape/soundCheck';
import { CameraStage } from './CameraStage';
import { PermissionGate } from './PermissionGate';
import { SoundCheckView } from './SoundCheckView';

export interface SelfTapeViewProps extends SelfTapeOptions {
  onOpenStorage(): void;
  onBack(): void;
}

/** The sound check comes before the camera, because iOS cannot meter and film at once. */
export function SelfTapeView({
  onOpenStorage,
  onBack,
  ...options
}: SelfTapeViewProps): ReactElement {
  const tape = useSelfTape(options);
  const [isCheckingSound, setIsCheckingSound] = useState(true);
  const [verdict, setVerdict] = useState<LevelVerdict>('listening');
  return (
    <PermissionGate onBack={onBack}>
      {isCheckingSound ? (
        <SoundCheckView
          tape={tape}
          verdict={verdict}
          onVerdict={setVerdict}
          onContinue={() => setIsCheckingSound(false)}
          onBack={onBack}
        />
      ) : (
        <CameraStage
          tape={tape}
          verdict={verdict}
          onCheckSound={() => setIsCheckingSound(true)}
          onOpenStorage={onOpenStorage}
          onBack={onBack}
        />
      )}
    </PermissionGate>
  );
}
