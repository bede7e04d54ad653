import escapeRegExp from 'lodash/escapeRegExp';
import maxBy from 'lodash/maxBy';
import type { ImportTask } from '../ImportTask';
import { countValues } from '../statistics';
import type { Cast } from './Cast';
import { getNameKey } from './names';
import type { Block } from './segmentBlocks';

const MAX_EMBEDDED_NAME_COUNT = 40;
const MIN_EMBEDDED_RATIO = 0.04;

/** Splits off labels that follow another speech on its line, if the document often has them. */
export async function splitEmbeddedLabels(
  blocks: readonly Block[],
  cast: Cast,
  task: ImportTask,
): Promise<readonly Block[]> {
  const labels = blocks.flatMap(({ firstLine: { label } }) =>
    label?.placement === 'run-in' ? label : [],
  );
  const separatorCounts = countValues(labels.map(label => label.separator));
  const model = maxBy(
    labels.filter(
      label => label.separator === 'period' || label.separator === 'colon',
    ),
    label => separatorCounts.get(label.separator),
  );
  if (!model) {
    return blocks;
  }
  const names = cast.spellings
    .slice(0, MAX_EMBEDDED_NAME_COUNT)
    .map(name => escapeRegExp(name).replaceAll(' ', '\\s'));
  // After a full stop, "Jack." is more often a call to Jack than his label.
  const isAmbiguous =
    model.separator === 'period' && model.letterCase !== 'upper';
  const pattern = new RegExp(
    `(?<=${isAmbiguous ? '[—-]\\n?' : '[.!?—)\\]-]\\s{1,2}'})(${names.join('|')})(?:\\s(\\([^()]{1,300}\\)))?${model.separator === 'colon' ? ':' : '\\.'}\\s+(?=\\S)`,
  );
  const splitBlocks = await task.map(blocks, (block): Block[] => {
    const [text = '', ...parts] = block.firstLine.heading
      ? [block.text]
      : block.text.split(pattern);
    const isInsideBracket = /[([][^)\]]*$/.test(text.slice(-200));
    if (parts.length === 0 || isInsideBracket) {
      return [block];
    }
    const result = [{ ...block, text }];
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
      result.push({
        ...block,
        text: speech,
        firstLine: { ...block.firstLine, label },
      });
    }
    return result;
  });
  const result = splitBlocks.flat();
  return result.length - blocks.length >=
    Math.max(2, labels.length * MIN_EMBEDDED_RATIO)
    ? result
    : blocks;
}
