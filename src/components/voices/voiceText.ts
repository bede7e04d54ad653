import type { PlanStatus } from '../../types/plans';
import type { SyntheticVoiceId, VoiceType } from '../../types/voices';

export const VOICE_TYPE_LABELS: Record<VoiceType, string> = {
  own: 'My recording',
  member: "A troupe member's recording",
  synthetic: 'Synthetic voice',
  neutral: 'Neutral voice',
  live: 'A friend, live',
};

export const SYNTHETIC_VOICE_LABELS: Record<SyntheticVoiceId, string> = {
  lowMale: 'Deep male',
  highMale: 'Light male',
  lowFemale: 'Warm female',
  highFemale: 'Bright female',
};

export function getOfferLabel({ isPro }: PlanStatus): string {
  return isPro ? 'Get more minutes' : 'Get minutes or Pro';
}
