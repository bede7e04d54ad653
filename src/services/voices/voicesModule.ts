import type { SessionModule } from '../session/Session';
import { defineCharacterVoices } from './characterVoices';
import { deleteOrphanedCues } from './syntheticFiles';

export const voicesModule: SessionModule = {
  start(session) {
    // After a failure, the next start finds the same files.
    deleteOrphanedCues(session).catch(() => undefined);
    // Choices made on another phone must be here before this one goes offline.
    return session.store
      .getCollection(defineCharacterVoices(session.userId))
      .retain();
  },
};
