import type { MediaKeyParts } from '../../../../src/types/media';
import type { CoreContext } from '../../shared/CoreContext';
import type { RateLimitName } from '../../shared/rateLimit';

export const MEBIBYTE = 1024 * 1024;

export interface MediaAccess extends MediaKeyParts {
  key: string;
  /** The caller, whose account is active. */
  userId: string;
}

/** Access to one kind of media. A key's owner can always read and delete it, and nobody else can write it. */
export interface MediaPolicy {
  maxSizeBytes: number;
  uploadRateLimit: RateLimitName;
  /** Called only when the caller is not the key's owner. */
  canRead(context: CoreContext, access: MediaAccess): Promise<boolean>;
  /** A further condition on the owner's upload. */
  canUpload?(context: CoreContext, access: MediaAccess): Promise<boolean>;
  /** True once others may have seen or reported the file, which must then never be replaced. */
  isPublished?(context: CoreContext, access: MediaAccess): Promise<boolean>;
}
