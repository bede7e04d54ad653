export interface BillingContext {}
