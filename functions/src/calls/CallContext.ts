import type { IceServers } from '../../../src/types/call';

export interface CallContext {
  /** Given only to members who have joined a call. */
  iceServers: IceServers;
}
