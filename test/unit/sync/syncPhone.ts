import {
  createMemoryDevices,
  createMemoryStorage,
} from '../../../dev/headless/memoryDevices';
import { createMemoryMediaDevices } from '../../../dev/headless/memoryMedia';
import { changeLine } from '../../../src/services/editing/lineChanges';
import { createScript } from '../../../src/services/scripts/createScript';
import { editScript } from '../../../src/services/scripts/editScript';
import { loadScriptContent } from '../../../src/services/scripts/scriptContent';
import { scriptsModule } from '../../../src/services/scripts/scriptsModule';
import { openSession } from '../../../src/services/session/openSession';
import { InMemoryBackend } from '../../support/InMemoryBackend';
import { SHORT_SCRIPT } from '../../support/scripts';
import { SimulatedClock } from '../../support/SimulatedClock';
import { flushFileOperations } from '../../support/takes';

/** A started phone on a simulated clock. Its storage outlives its sessions. */
export async function startSyncPhone() {
  const values = new Map<string, string>();
  const clock = new SimulatedClock();
  const backend = new InMemoryBackend('ana');
  const devices = createMemoryDevices({
    ...createMemoryMediaDevices(),
    openMediaStore: null,
    storage: createMemoryStorage(values),
    clock,
  });
  const phone = {
    values,
    backend,
    devices,
    session: null,
    async advanceSeconds(seconds: number) {
      await flushFileOperations();
      for (let second = 0; second < seconds; second++) {
        clock.advanceBy(1000);
        await flushFileOperations();
      }
    },
    async restart(extraModules = []) {
      phone.session?.close();
      const modules = [scriptsModule, ...extraModules];
      phone.session = await openSession({
        userId: 'ana',
        devices,
        backend,
        modules,
      });
      await phone.advanceSeconds(0);
    },
    async importScript(script = SHORT_SCRIPT) {
      const scriptId = await createScript(phone.session, script, ['Ana']);
      await phone.advanceSeconds(0);
      return scriptId;
    },
    async editLine(scriptId: string, text: string) {
      const { script, linesById } = await loadScriptContent(
        phone.session,
        scriptId,
      );
      await editScript(phone.session, script, text, [
        changeLine(linesById.get('l2'), { text }),
      ]);
    },
    async readLocalLine(scriptId: string) {
      const content = await loadScriptContent(phone.session, scriptId);
      return content?.linesById.get('l2')?.text;
    },
    async readServerLine(scriptId: string) {
      const path = `scripts/${scriptId}/lines`;
      return (await backend.read({ path, documentId: 'l2' }))[0]?.text;
    },
    listOperations: () => phone.session.outbox.operations.getState(),
  };
  await phone.restart();
  return phone;
}
