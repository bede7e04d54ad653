import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { CallableOptions } from 'firebase-functions/v2/https';
import {
  getSyntheticCueId,
  getSyntheticMediaKey,
  synthesizeCueCallable,
  type SyntheticCue,
} from '../../../src/types/voices';
import {
  readQuotaLedger,
  spendVoiceTime,
  type QuotaLedger,
} from '../billing/quotaLedger';
import type { CoreContext } from '../shared/CoreContext';
import {
  createCallable,
  createRefusal,
  type Callable,
} from '../shared/createCallable';
import { enforceRateLimit } from '../shared/rateLimit';
import type { VoiceContext } from './VoiceContext';

type Context = CoreContext & VoiceContext;

/** Sized for a neural model. Synthesis is CPU-bound, so an instance takes few requests. */
const OPTIONS: CallableOptions = {
  memory: '2GiB',
  cpu: 2,
  concurrency: 2,
  timeoutSeconds: 180,
  maxInstances: 10,
};

interface CueState {
  ledger: QuotaLedger;
  isPaid: boolean;
  /** A paid cue loses its audio when its script is deleted. */
  storedMp3: Buffer | undefined;
}

/** Refuses a cue that needs generating if the user has no seconds left. */
async function readCueState(
  context: Context,
  transaction: Transaction,
  userId: string,
  reference: DocumentReference,
): Promise<CueState> {
  const ledger = await readQuotaLedger(context, transaction, userId);
  const snapshot = await transaction.get(reference);
  const storedMp3 = snapshot.get('mp3');
  if (!storedMp3 && ledger.getStatus().voice.remainingSeconds === 0) {
    throw createRefusal(
      synthesizeCueCallable,
      'voice-time-used',
      `quotas/${userId} has 0 voice seconds`,
    );
  }
  return { ledger, isPaid: snapshot.exists, storedMp3 };
}

/** The audio is stored with its charge in one transaction, so a retry or replay is free. */
async function getOrCreateAudio(
  context: Context,
  userId: string,
  cue: SyntheticCue,
): Promise<Buffer> {
  const { firestore } = context;
  const reference = firestore.doc(
    `users/${userId}/syntheticCues/${getSyntheticCueId(cue)}`,
  );
  const initialState = await firestore.runTransaction(
    transaction => readCueState(context, transaction, userId, reference),
    { readOnly: true },
  );
  if (initialState.storedMp3) {
    return initialState.storedMp3;
  }

  const speech = await context.synthesizeSpeech(cue);
  if ('refusal' in speech) {
    throw createRefusal(
      synthesizeCueCallable,
      speech.refusal,
      `cannot speak ${cue.text.length} characters in language "${cue.language}"`,
    );
  }
  const { mp3, durationMs } = speech;
  return firestore.runTransaction(async transaction => {
    // A parallel request may have stored this cue or spent the last seconds meanwhile.
    const { ledger, isPaid } = await readCueState(
      context,
      transaction,
      userId,
      reference,
    );
    if (ledger.account.status !== 'active') {
      throw createRefusal(
        synthesizeCueCallable,
        'account-inactive',
        `users/${userId} is being deleted`,
      );
    }
    const audioFields = { mp3, scriptId: cue.scriptId };
    if (isPaid) {
      transaction.update(reference, audioFields);
    } else {
      transaction.create(reference, {
        ...audioFields,
        chargedSeconds: spendVoiceTime(ledger, durationMs),
        createdAt: context.now(),
      });
    }
    return mp3;
  });
}

/** Takes the text itself, so it also speaks excerpts and lines that are not uploaded yet. */
export function createSynthesizeCue(context: Context): Callable {
  return createCallable(
    context,
    synthesizeCueCallable,
    async (cue, { id: userId }) => {
      await enforceRateLimit(context, userId, 'synthesizeCue');
      const mp3 = await getOrCreateAudio(context, userId, cue);
      return {
        mediaKey: getSyntheticMediaKey(userId, cue),
        audioBase64: mp3.toString('base64'),
      };
    },
    OPTIONS,
  );
}
