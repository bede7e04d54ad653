export type RecordingParams = {
  RecordCues: { scriptId: string; sceneId?: string; characterId?: string };
};
