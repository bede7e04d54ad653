import { randomUUID } from 'node:crypto';
import { createFeedFunctions } from '../../functions/src/feed/createFeedFunctions';
import { addTimestamp } from '../../functions/src/shared/documents';
import { createAccount, openIsolatedProject } from './feed';
import { invokeCallable } from './server';

const TRIGGER_NAMES = {
  posts: 'onPostWritten',
  follows: 'onFollowWritten',
  blocks: 'onBlockWritten',
  reports: 'onReportWritten',
  profiles: 'onProfileWritten',
  comments: 'onCommentWritten',
};

/** Runs the feed's functions on an empty project, and lets the test choose when events are delivered. */
export class FeedServer {
  readonly deletedMediaKeys: string[] = [];
  private readonly project = openIsolatedProject(
    `demo-feed-${randomUUID().slice(0, 8)}`,
  );
  readonly firestore = this.project.firestore;
  private readonly functions = createFeedFunctions({
    firestore: this.firestore,
    now: Date.now,
    mediaHost: { deleteKey: async key => this.deletedMediaKeys.push(key) },
  } as never);
  private readonly snapshotsByPath = new Map();
  private readonly events = [];

  addUsers(userIds: string[]) {
    return this.seedDocuments(
      Object.fromEntries(
        userIds.map(userId => [`users/${userId}`, createAccount('active')]),
      ),
    );
  }

  /** Merges with a new `updatedAt`, as the app does. */
  async writeDocuments(documents: Record<string, object>) {
    const batch = this.firestore.batch();
    for (const snapshot of await this.readSnapshots(Object.keys(documents))) {
      const { path } = snapshot.ref;
      if (!this.snapshotsByPath.has(path)) {
        this.snapshotsByPath.set(path, snapshot);
      }
      batch.set(snapshot.ref, addTimestamp(documents[path]), { merge: true });
    }
    await batch.commit();
    await this.collectEvents();
  }

  /** Writes a starting state, for which no trigger runs. */
  async seedDocuments(documents: Record<string, object>) {
    await this.writeDocuments(documents);
    this.events.length = 0;
  }

  async editInConsole(path: string, fields: object) {
    await this.firestore.doc(path).update(fields);
    await this.deliverEvents();
  }

  async callAs(userId: string, name: string, request: object) {
    const response = await invokeCallable(
      this.functions[name],
      userId,
      request,
    );
    await this.collectEvents();
    return response;
  }

  /** Also delivers the events that the triggers cause. `reorder` may shuffle and repeat each round. */
  async deliverEvents(reorder = events => events) {
    await this.collectEvents();
    while (this.events.length > 0) {
      for (const { trigger, ...event } of reorder(this.events.splice(0))) {
        await trigger.run(event);
      }
      await this.collectEvents();
    }
  }

  async readDocument(path: string) {
    return (await this.firestore.doc(path).get()).data();
  }

  async listIds(collectionPath: string) {
    return (await this.firestore.collection(collectionPath).get()).docs.map(
      ({ id }) => id,
    );
  }

  close() {
    return this.project.close();
  }

  private readSnapshots(paths: string[]) {
    return this.firestore.getAll(
      ...paths.map(path => this.firestore.doc(path)),
    );
  }

  private async collectEvents() {
    const snapshots = await this.readSnapshots([
      ...this.snapshotsByPath.keys(),
    ]);
    for (const after of snapshots) {
      const { path, id, parent } = after.ref;
      const before = this.snapshotsByPath.get(path);
      const trigger = this.functions[TRIGGER_NAMES[parent.id]];
      this.snapshotsByPath.set(path, after);
      if (
        trigger &&
        before.updateTime?.valueOf() !== after.updateTime?.valueOf()
      ) {
        const params = parent.parent
          ? { scriptId: parent.parent.id, commentId: id }
          : { userId: id };
        this.events.push({ trigger, params, data: { before, after } });
      }
    }
  }
}
