import { tokenizeWords } from '../../../src/memory/words';
import {
  analyzeLineCallable,
  getAnalysesPath,
} from '../../../src/types/analysis';
import { getAnalysisRefusal } from '../../../src/types/plans';
import { lineSchema } from '../../../src/types/script';
import { readQuotaLedger, spendAnalysis } from '../billing/quotaLedger';
import { getAccessibleScript } from '../scripts/scriptAccess';
import type { CoreContext } from '../shared/CoreContext';
import {
  createCallable,
  createRefusal,
  type Callable,
} from '../shared/createCallable';
import { addTimestamp, parseSnapshot } from '../shared/documents';
import { generateAnalysis } from './engine/generateAnalysis';
import { readLineWindow } from './readLineWindow';

export function createAnalyzeLine(context: CoreContext): Callable {
  const { firestore, now } = context;
  return createCallable(
    context,
    analyzeLineCallable,
    async ({ scriptId, lineId, neighborLineIds }, account) => {
      const scriptReference = firestore.doc(`scripts/${scriptId}`);
      const [scriptSnapshot, lineSnapshot] = await Promise.all([
        scriptReference.get(),
        scriptReference.collection('lines').doc(lineId).get(),
      ]);
      const script = getAccessibleScript(scriptSnapshot, account.id);
      const line = script && parseSnapshot(lineSnapshot, lineSchema);
      if (!line || line.isDeleted) {
        throw createRefusal(
          analyzeLineCallable,
          'line-unavailable',
          `lineId ${lineId} of scriptId ${scriptId} is missing or inaccessible`,
        );
      }
      if (
        line.kind !== 'dialogue' ||
        tokenizeWords(line.text, script.language).length === 0
      ) {
        throw createRefusal(
          analyzeLineCallable,
          'not-spoken',
          `lineId ${lineId} has no spoken words`,
        );
      }

      const { language, questions, readings } = generateAnalysis(
        await readLineWindow(scriptReference, line, neighborLineIds),
        script.language,
      );

      const reference = firestore
        .collection(getAnalysesPath(account.id, scriptId))
        .doc(lineId);
      await firestore.runTransaction(async transaction => {
        const [stored, ledger] = await Promise.all([
          transaction.get(reference),
          readQuotaLedger(context, transaction, account.id),
        ]);
        // A retry finds its own result, and is not charged again.
        if (stored.get('lineText') === line.text) {
          return;
        }
        const refusal = getAnalysisRefusal(ledger.getStatus(), scriptId);
        if (refusal) {
          throw createRefusal(
            analyzeLineCallable,
            refusal,
            `quotas/${account.id} allows no analysis of scriptId ${scriptId}`,
          );
        }
        spendAnalysis(ledger);
        transaction.set(
          reference,
          addTimestamp({
            lineText: line.text,
            language,
            questions: Object.fromEntries(
              questions.map(({ topic, text }) => [topic, text]),
            ),
            readings,
            createdAt: now(),
          }),
        );
      });
      return {};
    },
  );
}
