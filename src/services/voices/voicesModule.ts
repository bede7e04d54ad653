import type { SessionModule } from '../session/Session';
import { defineCharacterVoices } from './characterVoices';

export const voicesModule: SessionModule = {
  // Choices made on another phone must be here before this one goes offline.
  start: ({ userId, store }) =>
    store.getCollection(defineCharacterVoices(userId)).retain(),
};
