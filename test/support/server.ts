import { emulatorEnvironment } from '../../dev/ports';
import { createCoreContext } from '../../functions/src/shared/createCoreContext';

Object.assign(process.env, emulatorEnvironment);

/** The Admin SDK on the emulators. */
export const admin = createCoreContext();

afterAll(() => admin.firestore.terminate());

export async function readServerDocument(path: string) {
  return (await admin.firestore.doc(path).get()).data();
}

/**
 * Runs a callable in this process. Use it to inject a clock or a stand-in, and
 * for concurrent calls, which the Functions emulator would run one at a time.
 */
export function invokeCallable(callable, userId: string, data: unknown) {
  return callable.run({
    data,
    auth: { uid: userId, token: { auth_time: Date.now() / 1000 } },
  });
}

export function expectRefusal(request: Promise<unknown>, refusal: string) {
  return expect(request).rejects.toMatchObject({ details: { refusal } });
}
