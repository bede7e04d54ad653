import { parse } from 'protobufjs';
import { createGrpcFrame, getGrpcPayload, splitGrpcFrames } from './grpcFrames';

/** The fields of google.firestore.v1.ListenRequest that identify a target. */
const listenRequestType = parse(`
  syntax = "proto3";
  message Target { int32 target_id = 5; }
  message ListenRequest {
    string database = 1;
    Target add_target = 2;
    int32 remove_target = 3;
  }
`).root.lookupType('ListenRequest');

/** Tracks the targets that a client has added to one Listen stream and not removed. */
export class ListenTargets {
  private readonly databaseByTargetId = new Map<number, string>();
  private pendingBytes: Buffer = Buffer.alloc(0);

  /** Returns the request frames that `chunk` completes. */
  readRequests(chunk: Buffer): Buffer[] {
    const { frames, remainder } = splitGrpcFrames(
      Buffer.concat([this.pendingBytes, chunk]),
    );
    this.pendingBytes = remainder;
    for (const frame of frames) {
      const { database, addTarget, removeTarget } = listenRequestType.toObject(
        listenRequestType.decode(getGrpcPayload(frame)),
      );
      if (addTarget) {
        this.databaseByTargetId.set(addTarget.targetId, database);
      } else {
        this.databaseByTargetId.delete(removeTarget);
      }
    }
    return frames;
  }

  createRemovalFrames(): Buffer[] {
    return [...this.databaseByTargetId].map(([removeTarget, database]) =>
      createGrpcFrame(
        listenRequestType.encode({ database, removeTarget }).finish(),
      ),
    );
  }
}
