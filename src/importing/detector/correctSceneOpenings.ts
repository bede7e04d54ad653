import type { Cast } from './Cast';
import type { DirectionModel } from './DirectionModel';
import type { AcceptedLabel } from './findLabels';
import { getNameKey } from './names';
import type { Block } from './segmentBlocks';
import { isUpperCase, splitWords } from './textPatterns';
import { CONJUNCTION_PATTERN } from './vocabulary';

/** Whether a labelled block is a setting or a list of who is on stage, as "Conti. The Prince." is. */
function isSceneDescription(
  { firstLine: { label }, text }: Block,
  next: Block | undefined,
  cast: Cast,
  model: DirectionModel,
): boolean {
  if (
    !label ||
    label.placement === 'own-line' ||
    !['period', 'dash'].includes(label.separator) ||
    model.isPersonal(text)
  ) {
    return false;
  }
  const nextLabel = next?.firstLine.label;
  if (label.separator === 'dash') {
    return nextLabel?.separator === 'period';
  }
  const [firstPhrase = ''] = text
    .replace(/^\([^()]*\)[\s.]*/, '')
    .split(/[.,(]/, 1);
  const words = splitWords(firstPhrase);
  const isFollowedByName =
    words.length <= 4 &&
    [words.join(' '), ...words].some(word => cast.hasName(word));
  return (
    isFollowedByName ||
    nextLabel?.key === label.key ||
    (label.letterCase !== 'upper' &&
      model.scoreText(text) > (label.isEstablished ? 2 : -1))
  );
}

/** Some editions give a character who is alone on stage no label, only the scene's cast line. */
function inferSoliloquyLabel(
  castLine: Block,
  block: Block,
  cast: Cast,
  model: DirectionModel,
): AcceptedLabel | undefined {
  const [listedName = ''] = castLine.text
    .replace(/^(?:spoken by|enter) /i, '')
    .split(/[([]|, \p{Ll}/u, 1);
  const isSoliloquy =
    !castLine.firstLine.label &&
    !block.firstLine.role &&
    castLine.lineCount === 1 &&
    !CONJUNCTION_PATTERN.test(listedName) &&
    model.scoreText(block.text) < -3;
  const name = isSoliloquy ? cast.findSpellingAtStart(listedName) : undefined;
  return name === undefined
    ? undefined
    : {
        lineIndex: -1,
        name,
        key: getNameKey(name),
        letterCase: 'title',
        separator: 'none',
        placement: 'run-in',
        speech: block.text,
        isContinued: false,
        isEstablished: true,
        isDoubtful: true,
      };
}

/** Removes false labels from, and adds implied labels to, the blocks under each heading. */
export function correctSceneOpenings(
  blocks: readonly Block[],
  cast: Cast,
  model: DirectionModel,
): Block[] {
  const isUnderHeading = (index: number): boolean =>
    Boolean(
      blocks[index - 1]?.firstLine.heading ??
      /^scene\W?$/i.test(blocks[index - 1]?.text ?? ''),
    );
  let isBeforeFirstSpeech = false;
  return blocks.map((block, index) => {
    const { firstLine } = block;
    isBeforeFirstSpeech ||=
      firstLine.heading !== undefined && !firstLine.heading.isSlugline;
    const canBeDescription =
      isUnderHeading(index) ||
      (isUnderHeading(index - 1) &&
        !blocks[index - 1]!.firstLine.label &&
        isUpperCase(block.text.split('.', 1)[0]!));
    if (
      canBeDescription &&
      isSceneDescription(block, blocks[index + 1], cast, model)
    ) {
      return {
        ...block,
        firstLine: { ...firstLine, label: undefined },
        text: `${firstLine.label!.name}. ${block.text}`,
      };
    }
    if (isBeforeFirstSpeech && !firstLine.label && !firstLine.heading) {
      const label = inferSoliloquyLabel(blocks[index - 1]!, block, cast, model);
      isBeforeFirstSpeech = !label;
      return { ...block, firstLine: { ...firstLine, label } };
    }
    isBeforeFirstSpeech &&= !firstLine.label;
    return block;
  });
}
