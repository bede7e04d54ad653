export interface MediaDevices {}
