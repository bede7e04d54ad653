import type { BillingContext } from './billing/BillingContext';
import type { CallContext } from './calls/CallContext';
import type { MediaContext } from './media/MediaContext';
import type { CoreContext } from './shared/CoreContext';
import type { VoiceContext } from './voices/VoiceContext';

/** The outside parts that an entry point supplies to the functions. */
export type FunctionsContext = CoreContext &
  MediaContext &
  VoiceContext &
  BillingContext &
  CallContext;
