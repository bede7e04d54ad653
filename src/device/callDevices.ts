export interface CallDevices {}
