import { z } from 'zod';
import { defineCallable } from './callable';
import { idSchema, syncedRecordSchema } from './records';

export const CALL_LIMITS = {
  /** In a mesh, each camera is encoded once for every other participant. */
  cameraCount: 4,
  heartbeatIntervalMs: 15000,
  heartbeatTimeoutMs: 60000,
  candidateCount: 100,
} as const;

/** A troupe has one call document, so concurrent starts cannot create two calls. */
export const CALL_DOCUMENT_ID = 'current';

export function getCallPaths(
  troupeId: string,
): Record<'calls' | 'call' | 'presences' | 'signals', string> {
  const calls = `troupes/${troupeId}/calls`;
  const call = `${calls}/${CALL_DOCUMENT_ID}`;
  return {
    calls,
    call,
    presences: `${call}/presences`,
    signals: `${call}/signals`,
  };
}

export function getSignalId(senderId: string, recipientId: string): string {
  return `${senderId}:${recipientId}`;
}

const participantSchema = z.object({
  /** Identifies one join, so that signals from an earlier join are ignored. */
  peerId: z.string(),
  hasCamera: z.boolean(),
  joinedAt: z.number(),
});

const callFieldsSchema = z.object({
  callId: z.string(),
  troupeId: z.string(),
  /** Null once the call has ended or its starter has left the troupe. */
  startedBy: z.string().nullable(),
  state: z.enum(['ringing', 'active', 'ended']),
  /** Keyed by user id. */
  participants: z.record(z.string(), participantSchema),
  /** Orders snapshots against callable responses. */
  revision: z.number(),
});
export type Call = z.infer<typeof callFieldsSchema>;

/** `troupes/{id}/calls/current`: read by members, and written only by the server. */
export const callSchema = syncedRecordSchema.extend(callFieldsSchema.shape);

const scriptPositionSchema = z.object({
  scriptId: z.string(),
  /** Null selects the script's first line. */
  lineId: z.string().nullable(),
  /** A Lamport timestamp: the position with the greatest one is current. */
  sequence: z.number(),
});
export type CallPosition = z.infer<typeof scriptPositionSchema>;

/** `…/presences/{uid}`: written by that participant. `updatedAt` is the heartbeat. */
export const presenceSchema = syncedRecordSchema.extend({
  isMuted: z.boolean(),
  isSendingVideo: z.boolean(),
  position: scriptPositionSchema.nullable(),
});
export type Presence = z.infer<typeof presenceSchema>;

const iceCandidateSchema = z.object({
  candidate: z.string(),
  sdpMid: z.string().nullable(),
  sdpMLineIndex: z.number().nullable(),
});
export type IceCandidate = z.infer<typeof iceCandidateSchema>;

/** One side's whole negotiation so far, so a repeated or skipped write is harmless. */
const negotiationSchema = z.object({
  attempt: z.number(),
  sdp: z.string(),
  candidates: z.array(iceCandidateSchema),
});
export type Negotiation = z.infer<typeof negotiationSchema>;

/** `…/signals/{senderId}:{recipientId}`: written by its sender, read by its recipient. */
export const signalSchema = negotiationSchema.extend({
  senderId: z.string(),
  senderPeerId: z.string(),
  recipientId: z.string(),
  recipientPeerId: z.string(),
});
export type Signal = z.infer<typeof signalSchema>;

export const iceServersSchema = z.array(
  z.object({
    urls: z.union([z.string(), z.array(z.string())]),
    username: z.string().optional(),
    credential: z.string().optional(),
  }),
);
export type IceServers = z.infer<typeof iceServersSchema>;

export type CallIntent = 'start' | 'join';

const peerRequestSchema = z.object({ troupeId: idSchema, peerId: idSchema });
const callResponseSchema = z.object({ call: callFieldsSchema });
const joinResponseSchema = callResponseSchema.extend({
  iceServers: iceServersSchema,
});
const memberRefusals = { 'not-member': "You're no longer in this troupe." };

/** Joins the troupe's call instead if it already has one. */
export const startCallCallable = defineCallable({
  name: 'startCall',
  request: peerRequestSchema,
  response: joinResponseSchema,
  refusals: {
    ...memberRefusals,
    'pro-required':
      'Starting a call needs Pro. Anyone in the troupe can join one.',
  },
});

export const joinCallCallable = defineCallable({
  name: 'joinCall',
  request: peerRequestSchema,
  response: joinResponseSchema,
  refusals: { ...memberRefusals, 'call-ended': 'The call has ended.' },
});

export const setCallCameraCallable = defineCallable({
  name: 'setCallCamera',
  request: peerRequestSchema.extend({ hasCamera: z.boolean() }),
  response: callResponseSchema,
  refusals: {
    'not-in-call': "You're no longer in this call.",
    'cameras-full': `${CALL_LIMITS.cameraCount} people can be on camera at once, so you're on sound only. Turn yours on when one goes off.`,
  },
});

export const leaveCallCallable = defineCallable({
  name: 'leaveCall',
  request: peerRequestSchema,
  response: z.object({}),
  refusals: {},
});
