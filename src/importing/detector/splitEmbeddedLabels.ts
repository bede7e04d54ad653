import escapeRegExp from 'lodash/escapeRegExp';
import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import type { ImportTask } from '../ImportTask';
import { countValues } from '../statistics';
import type { Cast } from './Cast';
import type { AcceptedLabel } from './findLabels';
import { getNameKey } from './names';
import type { Block } from './segmentBlocks';

const MAX_EMBEDDED_NAME_COUNT = 40;
const MIN_EMBEDDED_RATIO = 0.04;
const AFTER_DASH = '[—-]\\n?';
const AFTER_SENTENCE = '[.!?—)\\]-]\\s{1,2}';

/** Returns a run-in label with the commoner of the two separators that can be embedded. */
function findModel(
  labels: readonly AcceptedLabel[],
): AcceptedLabel | undefined {
  const separatorCounts = countValues(labels.map(label => label.separator));
  return maxBy(
    labels.filter(
      label => label.separator === 'period' || label.separator === 'colon',
    ),
    label => separatorCounts.get(label.separator),
  );
}

/** The pattern captures a name and its direction. */
function createLabelPattern(
  lookbehind: string,
  cast: Cast,
  model: AcceptedLabel,
): RegExp {
  const names = cast.spellings
    .slice(0, MAX_EMBEDDED_NAME_COUNT)
    .map(name => escapeRegExp(name).replaceAll(' ', '\\s'));
  const separator = model.separator === 'colon' ? ':' : '\\.';
  return new RegExp(
    `(?<=${lookbehind})(${names.join('|')})(?:\\s(\\([^()]{1,300}\\)|\\[[^[\\]]{1,300}\\]))?${separator}\\s+(?=\\S)`,
  );
}

function splitBlock(
  block: Block,
  pattern: RegExp,
  model: AcceptedLabel,
): Block[] {
  const [text = '', ...parts] = block.firstLine.heading
    ? [block.text]
    : block.text.split(pattern);
  if (parts.length === 0 || /[([][^)\]]*$/.test(text.slice(-200))) {
    return [block];
  }
  const blocks = [{ ...block, text }];
  for (let index = 0; index < parts.length; index += 3) {
    const name = parts[index]!.replace(/\s/g, ' ');
    const speech = `${parts[index + 1] ?? ''} ${parts[index + 2]}`.trim();
    const label = {
      ...model,
      name,
      key: getNameKey(name),
      speech,
      isDoubtful: false,
    };
    blocks.push({
      ...block,
      text: speech,
      firstLine: { ...block.firstLine, label },
    });
  }
  return blocks;
}

/**
 * Splits off labels that follow another speech on its line, if the document often has them,
 * or if a character would otherwise answer their own speech.
 */
export async function splitEmbeddedLabels(
  blocks: readonly Block[],
  cast: Cast,
  task: ImportTask,
): Promise<readonly Block[]> {
  const labels = blocks
    .map(block => block.firstLine.label)
    .filter((label): label is AcceptedLabel => label?.placement === 'run-in');
  const model = findModel(labels);
  if (!model) {
    return blocks;
  }
  // After a full stop, "Jack." is more often a call to Jack than his label.
  const isAmbiguous =
    model.separator === 'period' && model.letterCase !== 'upper';
  const strictPattern = createLabelPattern(
    isAmbiguous ? AFTER_DASH : AFTER_SENTENCE,
    cast,
    model,
  );
  const loosePattern = createLabelPattern(
    `${AFTER_DASH}|${AFTER_SENTENCE}`,
    cast,
    model,
  );
  const splitBlocks = await task.map(blocks, block =>
    splitBlock(block, strictPattern, model),
  );
  const isCommon =
    sumBy(splitBlocks, parts => parts.length - 1) >=
    Math.max(2, labels.length * MIN_EMBEDDED_RATIO);
  const result = await task.map(blocks, (block, index) => {
    const key = block.firstLine.label?.key;
    if (key && key === blocks[index + 1]?.firstLine.label?.key) {
      return splitBlock(block, loosePattern, model);
    }
    return isCommon ? splitBlocks[index]! : [block];
  });
  return result.flat();
}
