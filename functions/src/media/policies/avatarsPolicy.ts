import { MEBIBYTE, type MediaPolicy } from './MediaPolicy';

export const avatarsPolicy: MediaPolicy = {
  maxSizeBytes: 10 * MEBIBYTE,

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
