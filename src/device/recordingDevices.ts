export interface RecordingDevices {}
