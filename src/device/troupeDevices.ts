export interface TroupeDevices {}
