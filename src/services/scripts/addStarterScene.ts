import { STARTER_SCENE } from '../../constants/starterScene';
import type { Session } from '../session/Session';
import { saveCharacterVoice } from '../voices/characterVoices';
import { createScript } from './createScript';
import { defineScriptContent } from './scriptCollections';

/** Adds the scene with its partner on the synthetic voice, and returns the script's id. */
export async function addStarterScene(
  session: Session,
  roleName: string,
): Promise<string> {
  const scriptId = await createScript(session, STARTER_SCENE, [roleName]);
  const characters = await session.store.loadCollection(
    defineScriptContent(scriptId).characters,
  );
  await Promise.all(
    characters.records
      .filter(({ name }) => name !== roleName)
      .map(partner =>
        saveCharacterVoice(session, scriptId, partner, {
          voiceType: 'synthetic',
        }),
      ),
  );
  return scriptId;
}
