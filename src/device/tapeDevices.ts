export interface TapeDevices {}
