export interface MediaContext {}
