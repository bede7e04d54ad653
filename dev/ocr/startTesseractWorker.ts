import {
  createWorker,
  OEM,
  PSM,
  type Worker,
  type WorkerOptions,
} from 'tesseract.js';

/** Sauvola's local thresholding, which copes with a shadow across the page. */
const ADAPTIVE_THRESHOLDING = '2';

export async function startTesseractWorker(
  paths: Partial<Pick<WorkerOptions, 'workerPath' | 'corePath' | 'langPath'>>,
): Promise<Worker> {
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    ...paths,
    cacheMethod: 'none',
    // Without a handler, a failed job also throws outside its promise.
    errorHandler: () => undefined,
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SINGLE_BLOCK,
    thresholding_method: ADAPTIVE_THRESHOLDING,
  });
  return worker;
}
