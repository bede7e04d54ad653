import type { ParsedLine, ParsedScene } from '../../types/parsedScript';
import type { ImportTask } from '../ImportTask';
import type { Cast } from './Cast';
import type { ClassifiedBlock } from './classifyBlocks';
import { formatTitleCase } from './names';
import { unwrapLines, type SpeechFormatter } from './SpeechFormatter';
import { isBracketed, removeEnclosingBrackets } from './textPatterns';
import { TABLEAU_WORDS } from './vocabulary';

const TABLEAU_PATTERN = new RegExp(
  `^${TABLEAU_WORDS} \\S+$|^\\S+ ${TABLEAU_WORDS}$`,
  'i',
);
const MAX_SUBTITLE_LENGTH = 60;

/** A heading, a paragraph of action, or the blocks of one uninterrupted speech. */
type BlockGroup = [ClassifiedBlock, ...ClassifiedBlock[]];

function isSpoken({ kind }: ClassifiedBlock): boolean {
  return kind === 'speech' || kind === 'parenthetical';
}

async function groupBlocks(
  blocks: readonly ClassifiedBlock[],
  task: ImportTask,
): Promise<BlockGroup[]> {
  const groups: BlockGroup[] = [];
  let speakerKey: string | undefined;
  await task.forEach(blocks, block => {
    const group = groups.at(-1);
    const { label, isPageStart } = block.firstLine;
    const resumesAfterPageBreak =
      label?.key === speakerKey && (label?.isContinued || isPageStart);
    if (
      group &&
      speakerKey &&
      isSpoken(group[0]) &&
      isSpoken(block) &&
      (!label || resumesAfterPageBreak)
    ) {
      // A repeated cue repeats its extension too.
      if (!label || block.text !== group[0].text) {
        group.push(block);
      }
    } else if (block.firstLine.role !== 'section' || block.kind === 'heading') {
      groups.push([block]);
    }
    speakerKey = label?.key ?? speakerKey;
  });
  return groups;
}

function createLine(
  blocks: BlockGroup,
  speakers: string[],
  text: string,
): ParsedLine {
  const line: ParsedLine = {
    kind: speakers.length > 0 ? 'dialogue' : 'action',
    speakers,
    text,
  };
  const { page, label } = blocks[0].firstLine;
  if (page) {
    line.page = page;
  }
  if (label?.isDoubtful || blocks.some(block => block.isDoubtful)) {
    line.isDoubtful = true;
  }
  return line;
}

/** Collects lines under their headings. */
class SceneList {
  readonly scenes: ParsedScene[] = [{ heading: '', lines: [] }];
  private act: string | undefined;
  private tableau: string | undefined;
  private hasSceneHeading = false;

  addLine(line: ParsedLine): void {
    this.scenes.at(-1)!.lines.push(line);
  }

  addHeading(block: ClassifiedBlock): void {
    const { act, scene: division = '' } = block.firstLine.heading!;
    const isTableau = TABLEAU_PATTERN.test(division);
    const scene = isTableau ? '' : division;
    const startsNewPart = act ?? (isTableau && this.tableau);
    const previous = this.scenes.at(-1)!;
    // An act's opening directions go into its first scene.
    const isLeadIn =
      !this.hasSceneHeading &&
      (previous.lines.length === 0 || !startsNewPart || !previous.heading) &&
      previous.lines.every(line => line.kind === 'action');
    const lines = isLeadIn ? this.scenes.pop()!.lines : [];
    this.act = act ?? this.act;
    if (act || isTableau) {
      this.tableau = isTableau ? division : undefined;
    }
    this.hasSceneHeading = scene !== '';

    const description = unwrapLines(block.text);
    const isSubtitle =
      description.length <= MAX_SUBTITLE_LENGTH &&
      !isBracketed(description) &&
      !description.endsWith(',');
    const subtitle = isSubtitle
      ? formatTitleCase(description.replace(/[.\s=*-]+$/, ''))
      : '';
    const heading =
      [this.act, this.tableau, scene].filter(Boolean).join(', ') +
      (subtitle && `: ${subtitle}`);
    this.scenes.push({ heading, lines });
    if (!isSubtitle) {
      this.addLine(
        createLine([block], [], removeEnclosingBrackets(description)),
      );
    }
  }
}

export async function assembleScenes(
  blocks: readonly ClassifiedBlock[],
  cast: Cast,
  formatter: SpeechFormatter,
  task: ImportTask,
): Promise<ParsedScene[]> {
  const sceneList = new SceneList();
  let speakers = [cast.monologueSpeaker];
  await task.forEach(await groupBlocks(blocks, task), group => {
    const [{ kind, text, firstLine }] = group;
    if (kind === 'heading') {
      sceneList.addHeading(group[0]);
    } else if (kind === 'action') {
      const action = firstLine.role
        ? text
        : removeEnclosingBrackets(unwrapLines(text)).replace(
            /^\[(?=[^\]]*$)/,
            '',
          );
      sceneList.addLine(createLine(group, [], action));
    } else {
      speakers = firstLine.label
        ? cast.getSpeakers(firstLine.label.name)
        : speakers;
      const speech = formatter.formatSpeech(group);
      const isSilent =
        speech === '' || (!firstLine.role && isBracketed(speech));
      sceneList.addLine(
        isSilent
          ? createLine(
              group,
              [],
              `${firstLine.label ? speakers.join(', ') : ''} ${speech}`,
            )
          : createLine(group, speakers, speech),
      );
    }
  });
  const { scenes } = sceneList;
  scenes[0]!.heading ||= scenes.length > 1 ? 'Opening' : 'Scene 1';
  return scenes;
}
