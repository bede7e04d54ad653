import { MAX_PHOTO_MEGABYTES } from '../../../../src/types/post';
import { MEGABYTE, type MediaPolicy } from './MediaPolicy';

export const avatarsPolicy: MediaPolicy = {
  maxSizeBytes: MAX_PHOTO_MEGABYTES * MEGABYTE,

  async canRead({ firestore }, { key, ownerId }) {
    const [account, profile] = await firestore.getAll(
      firestore.doc(`users/${ownerId}`),
      firestore.doc(`profiles/${ownerId}`),
    );
    return (
      account?.get('status') === 'active' && profile?.get('avatarKey') === key
    );
  },
};
