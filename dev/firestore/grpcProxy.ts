// Node's Firestore SDK speaks gRPC, and the emulator's gRPC Listen streams are
// not thread-safe. A stream that closes during any commit fails that commit with
// UNKNOWN, and a listener that starts during a commit can corrupt its stream.
// Phones and browsers use WebChannel, and connect to the emulator directly.
import noop from 'lodash/noop';
import { once } from 'node:events';
import {
  connect,
  createServer,
  type ClientHttp2Stream,
  type OutgoingHttpHeaders,
  type ServerHttp2Stream,
} from 'node:http2';
import { HOST, ports } from '../ports';
import { splitGrpcFrames } from './grpcFrames';
import { ListenTargets } from './ListenTargets';

const LISTEN_PATH = '/google.firestore.v1.Firestore/Listen';
/** The SDK answers this status by reopening the stream at once. */
const UNAVAILABLE_TRAILERS = { 'grpc-status': '14' };

/** Forwards headers and trailers. A response that ends without trailers reports UNAVAILABLE. */
function forwardStatus(
  upstream: ClientHttp2Stream,
  downstream: ServerHttp2Stream,
): void {
  let trailers: OutgoingHttpHeaders = UNAVAILABLE_TRAILERS;
  downstream.respond(
    { 'content-type': 'application/grpc' },
    { waitForTrailers: true },
  );
  downstream.on('wantTrailers', () => downstream.sendTrailers(trailers));
  // A response with no message carries its status in its headers.
  for (const event of ['response', 'trailers']) {
    upstream.on(event, (headers: OutgoingHttpHeaders) => {
      if ('grpc-status' in headers) {
        trailers = {
          'grpc-status': headers['grpc-status'],
          'grpc-message': headers['grpc-message'],
        };
      }
    });
  }
}

/** Ends `downstream` at the first corrupt frame, and keeps draining `upstream`. */
function forwardIntactFrames(
  upstream: ClientHttp2Stream,
  downstream: ServerHttp2Stream,
): void {
  let pendingBytes: Buffer = Buffer.alloc(0);
  upstream.on('data', (chunk: Buffer) => {
    if (!downstream.writable) {
      return;
    }
    const { frames, remainder, isCorrupt } = splitGrpcFrames(
      Buffer.concat([pendingBytes, chunk]),
    );
    pendingBytes = remainder;
    if (isCorrupt) {
      downstream.end();
    } else {
      frames.forEach(frame => downstream.write(frame));
    }
  });
}

/** When the client leaves, removes its targets instead of closing `upstream`. */
function forwardListenRequests(
  downstream: ServerHttp2Stream,
  upstream: ClientHttp2Stream,
): void {
  const targets = new ListenTargets();
  const sendFrames = (frames: Buffer[]): void =>
    frames.forEach(frame => upstream.write(frame));
  downstream.on('data', (chunk: Buffer) =>
    sendFrames(targets.readRequests(chunk)),
  );
  downstream.on('close', () => sendFrames(targets.createRemovalFrames()));
}

export async function startGrpcProxy(): Promise<void> {
  const server = createServer();
  server.on('session', clientSession => {
    const emulatorSession = connect(`http://${HOST}:${ports.firestore}`);
    emulatorSession.on('error', noop);
    emulatorSession.on('close', () => clientSession.destroy());
    clientSession.on('stream', (downstream, headers) => {
      const upstream = emulatorSession.request(headers);
      upstream.on('error', noop);
      downstream.on('error', noop);
      forwardStatus(upstream, downstream);
      if (headers[':path'] === LISTEN_PATH) {
        forwardListenRequests(downstream, upstream);
        forwardIntactFrames(upstream, downstream);
        upstream.on('end', () => downstream.end());
        downstream.on('end', () => downstream.end());
      } else {
        downstream.pipe(upstream).pipe(downstream);
      }
    });
  });
  await once(server.listen(ports.firestoreGrpcProxy, HOST), 'listening');
}
