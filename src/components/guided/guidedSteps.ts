import type { LucideIcon } from 'lucide-react-native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flame from 'lucide-react-native/icons/flame';
import Headphones from 'lucide-react-native/icons/headphones';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mic from 'lucide-react-native/icons/mic';
import type { GuidedStep } from '../../services/learning/guidedSession';

export const STEP_DETAILS: Record<
  GuidedStep,
  { title: string; subtitle: string; icon: LucideIcon }
> = {
  warmUp: {
    title: 'Warm up',
    subtitle: 'Wake your breath and voice',
    icon: Flame,
  },
  listen: {
    title: 'Listen',
    subtitle: 'Hear each line after its cue',
    icon: Headphones,
  },
  hide: {
    title: 'Hide',
    subtitle: 'Say them as the words disappear',
    icon: EyeOff,
  },
  rehearse: {
    title: 'Rehearse',
    subtitle: 'Pick up your cues from a partner',
    icon: Mic,
  },
  test: {
    title: 'Test',
    subtitle: 'Find out what has stuck',
    icon: ListChecks,
  },
};
