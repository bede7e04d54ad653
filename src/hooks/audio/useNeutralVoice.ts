import { useMemo } from 'react';
import type { PartnerVoice } from '../../rehearsal/PartnerVoice';
import { createNeutralVoice } from '../../services/rehearsal/createNeutralVoice';
import type { ScriptContent } from '../../types/script';
import { useDevices } from '../useServices';

export function useNeutralVoice(content: ScriptContent): PartnerVoice {
  const { speaker } = useDevices();
  return useMemo(
    () => createNeutralVoice(speaker, content),
    [speaker, content],
  );
}
