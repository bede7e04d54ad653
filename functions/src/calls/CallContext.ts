export interface CallContext {}
