export type DocumentFields = Record<string, unknown>;

/** A document as plain JSON: its fields, its id, and timestamps as numbers. */
export type PlainDocument = DocumentFields & { id: string };

interface TimestampParts {
  seconds: number;
  nanoseconds: number;
}

function isTimestamp(value: unknown): value is TimestampParts {
  return typeof value === 'object' && value !== null && 'toMillis' in value;
}

/** Keeps microseconds as a fraction, so that a sync cursor is exact. */
export function toEpochMilliseconds({
  seconds,
  nanoseconds,
}: TimestampParts): number {
  return seconds * 1000 + nanoseconds / 1e6;
}

export function toTimestampParts(epochMilliseconds: number): TimestampParts {
  const microseconds = Math.round(epochMilliseconds * 1000);
  return {
    seconds: Math.floor(microseconds / 1e6),
    nanoseconds: (microseconds % 1e6) * 1000,
  };
}

/** Accepts a snapshot of the client SDK or of the Admin SDK. */
export function toPlainDocument(snapshot: {
  id: string;
  data(): DocumentFields | undefined;
}): PlainDocument {
  const document: PlainDocument = { ...snapshot.data(), id: snapshot.id };
  for (const [name, value] of Object.entries(document)) {
    if (isTimestamp(value)) {
      document[name] = toEpochMilliseconds(value);
    }
  }
  return document;
}
