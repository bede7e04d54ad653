import { buildTroupe } from '../../../dev/headless/buildTroupe';
import {
  openHeadlessSession,
  waitForEmptyOutbox,
  type Login,
} from '../../../dev/headless/headlessSession';
import { createMemoryMediaDevices } from '../../../dev/headless/memoryMedia';
import { synthesizeWav } from '../../../functions/src/voices/flite';
import { mediaModule } from '../../../src/services/media/mediaModule';
import {
  saveRecording,
  setRecordingsShared,
} from '../../../src/services/recording/recordings';
import { createScript } from '../../../src/services/scripts/createScript';
import { saveCharacterVoice } from '../../../src/services/voices/characterVoices';
import { createLogin } from '../../support/logins';
import { SHORT_SCRIPT } from '../../support/scripts';

const FIRST_CUE = { id: 'l2', text: 'Did you bring the tickets?' };

/** Gives `login` The Ferry, as Ben, with a troupe member's recording as Ana's voice. */
export async function castMemberVoice(login: Login) {
  const owner = await openHeadlessSession(login);
  const member = await openHeadlessSession(createLogin(), {
    isNewAccount: true,
    devices: createMemoryMediaDevices(),
    extraModules: [mediaModule],
  });
  const scriptId = await createScript(owner, SHORT_SCRIPT, ['Ben']);
  await saveCharacterVoice(
    owner,
    scriptId,
    { id: 'c1', name: 'Ana' },
    { voiceType: 'member', voiceMemberId: member.userId },
  );
  await waitForEmptyOutbox(owner);
  await buildTroupe(owner, [member], { scriptId });

  const wav = await synthesizeWav(FIRST_CUE.text, 'slt', 1);
  await saveRecording(member, scriptId, {
    line: FIRST_CUE,
    audio: { uri: URL.createObjectURL(new Blob([wav])), extension: 'wav' },
    startMs: 0,
    durationMs: 1000,
    readerName: null,
  });
  await setRecordingsShared(member, scriptId, true);
  await waitForEmptyOutbox(member);
  await Promise.all([owner.dispose(), member.dispose()]);
}
