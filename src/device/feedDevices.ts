export interface FeedDevices {}
