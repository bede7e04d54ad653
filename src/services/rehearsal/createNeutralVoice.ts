import type { Speaker, Utterance } from '../../device/speechDevices';
import type { PartnerVoice } from '../../rehearsal/PartnerVoice';
import type { Step } from '../../rehearsal/runningOrder';
import type { ScriptContent } from '../../types/script';
import { listCast } from '../scripts/roles';

/** The phone's own speech. The largest parts get its best voices. */
export function createNeutralVoice(
  speaker: Speaker,
  content: ScriptContent,
): PartnerVoice {
  const castIds = listCast(content).map(({ character }) => character.id);
  const buildUtterance = ({ line, spokenText }: Step): Utterance => ({
    text: spokenText,
    language: content.script.language,
    voiceIndex: Math.max(
      0,
      castIds.findIndex(id => line.characterIds.includes(id)),
    ),
  });
  return {
    isLive: () => false,
    prepare: steps =>
      steps.forEach(step => speaker.prepare(buildUtterance(step))),
    play: (step, options) => speaker.speak(buildUtterance(step), options),
  };
}
