import { findRecordingScriptId } from '../../../../src/types/recording';
import { getAccessibleScript } from '../../scripts/scriptAccess';
import { MEBIBYTE, type MediaPolicy } from './MediaPolicy';

export const recordingsPolicy: MediaPolicy = {
  maxSizeBytes: 20 * MEBIBYTE,
  uploadRateLimit: 'uploadRecording',

  async canRead({ firestore }, { name, ownerId, userId }) {
    const scriptId = findRecordingScriptId(name);
    if (scriptId === undefined) {
      return false;
    }
    const [script, share] = await Promise.all([
      firestore.doc(`scripts/${scriptId}`).get(),
      firestore.doc(`scripts/${scriptId}/recordingShares/${ownerId}`).get(),
    ]);
    return (
      share.get('isShared') === true &&
      [userId, ownerId].every(id => getAccessibleScript(script, id))
    );
  },

  // A script made offline can reach the server after its recordings, so it need not exist yet.
  async canUpload({ firestore }, { name, userId }) {
    const scriptId = findRecordingScriptId(name);
    if (scriptId === undefined) {
      return false;
    }
    const script = await firestore.doc(`scripts/${scriptId}`).get();
    return (
      script.get('isUploaded') !== true ||
      getAccessibleScript(script, userId) !== undefined
    );
  },
};
