import { defineRecordings } from '../../src/services/recording/recordingCollections';
import { saveRecording } from '../../src/services/recording/recordings';

/** Records line l3 with `audioText` as its file's content, and returns the record. */
export async function saveTestRecording(
  session,
  scriptId,
  audioText = 'audio',
) {
  await saveRecording(session, scriptId, {
    line: { id: 'l3', text: 'I thought you had them in your coat.' },
    audio: {
      uri: URL.createObjectURL(new Blob([audioText])),
      extension: 'm4a',
    },
    startMs: 400,
    durationMs: 2000,
    readerName: null,
  });
  const { records } = await session.store.loadCollection(
    defineRecordings(scriptId, session.userId),
  );
  return records[0];
}
