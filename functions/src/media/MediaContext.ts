/** One HTTP request that the media host must accept until `expiresAt`, in epoch milliseconds. */
export type MediaGrant = { key: string; expiresAt: number } & (
  { method: 'GET' | 'DELETE' } | { method: 'PUT'; sizeBytes: number }
);

/** The server's side of the MediaStore. It checks no access, and deleting a missing key succeeds. */
export interface MediaHost {
  signUrl(grant: MediaGrant): Promise<string>;
  deleteKey(key: string): Promise<void>;
  /** Deletes every key that starts with `keyPrefix`, which starts with `{uid}/`. */
  deleteByPrefix(keyPrefix: string): Promise<void>;
}

export interface MediaContext {
  /** Null where the deployment has no media storage. */
  mediaHost: MediaHost | null;
}
