export interface ImportDevices {}
