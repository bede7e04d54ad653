export interface SpeechDevices {}
