import {
  createMemoryDevices,
  createMemoryStorage,
} from '../../dev/headless/memoryDevices';
import { scriptsModule } from '../../src/services/scripts/scriptsModule';
import { openSession } from '../../src/services/session/openSession';
import { TransientError } from '../../src/types/errors';

/** A phone whose network, replies and process can fail on demand. */
export class FaultyPhone {
  isOnline = true;
  lostReplyCount = 0;
  run;
  private readonly storage = createMemoryStorage();

  constructor(
    private readonly userId: string,
    private readonly server,
    private readonly extras = { devices: {}, modules: [] },
  ) {}

  async restart() {
    this.stop();
    // `remainingWriteCount` reaches 0 at a crash, after which this run stores and sends nothing.
    const run = { remainingWriteCount: Infinity, session: null };
    const guardWrite = write => async input => {
      if (run.remainingWriteCount === 0) {
        throw new Error('The process has crashed');
      }
      run.remainingWriteCount--;
      return write(input);
    };
    const guardRequest =
      method =>
      async (...args) => {
        if (!this.isOnline || run.remainingWriteCount === 0) {
          throw new TransientError('The request was not sent');
        }
        const response = await this.server[method](...args);
        if (this.lostReplyCount > 0) {
          this.lostReplyCount--;
          throw new TransientError('The reply was lost');
        }
        return response;
      };
    const storage = {
      ...this.storage,
      setMany: guardWrite(this.storage.setMany),
      removeMany: guardWrite(this.storage.removeMany),
    };
    const clock = {
      now: Date.now,
      schedule(callback) {
        const immediate = setImmediate(callback);
        return () => clearImmediate(immediate);
      },
    };
    const backend = {
      call: guardRequest('call'),
      write: guardRequest('write'),
      read: guardRequest('read'),
      listen: (...args) => this.server.listen(...args),
    };
    run.session = await openSession({
      userId: this.userId,
      devices: createMemoryDevices({ ...this.extras.devices, storage, clock }),
      backend,
      modules: [scriptsModule, ...this.extras.modules],
    });
    this.run = run;
  }

  stop() {
    if (this.run) {
      this.run.remainingWriteCount = 0;
      this.run.session.close();
    }
  }
}
