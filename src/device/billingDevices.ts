export interface BillingDevices {}
