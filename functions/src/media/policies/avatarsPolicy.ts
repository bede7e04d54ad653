import { MEBIBYTE, type MediaPolicy } from './MediaPolicy';

export const avatarsPolicy: MediaPolicy = {
  maxSizeBytes: 10 * MEBIBYTE,
  uploadRateLimit: 'uploadAvatar',

  async canRead({ firestore }, { key, ownerId }) {
    const [account, profile] = await firestore.getAll(
      firestore.doc(`users/${ownerId}`),
      firestore.doc(`profiles/${ownerId}`),
    );
    return (
      account?.get('status') === 'active' && profile?.get('avatarKey') === key
    );
  },

  async isPublished({ firestore }, { key, ownerId }) {
    const [profile, reports] = await Promise.all([
      firestore.doc(`profiles/${ownerId}`).get(),
      firestore
        .collection('reports')
        .where('targetMediaKey', '==', key)
        .limit(1)
        .get(),
    ]);
    return profile.get('avatarKey') === key || !reports.empty;
  },
};
