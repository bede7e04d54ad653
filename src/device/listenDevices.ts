export interface ListenDevices {}
