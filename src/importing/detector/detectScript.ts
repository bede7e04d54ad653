import type { ParsedScene } from '../../types/parsedScript';
import type { ImportTask } from '../ImportTask';
import type { LayoutDocument } from '../layout/layoutDocument';
import { alignCopiedPages } from './alignCopiedPages';
import { assembleScenes } from './assembleScenes';
import { bracketItalicDirections } from './bracketItalicDirections';
import { Cast } from './Cast';
import { classifyBlocks, classifyMonologueBlock } from './classifyBlocks';
import { correctSceneOpenings } from './correctSceneOpenings';
import { detectLanguage } from './detectLanguage';
import { DirectionModel } from './DirectionModel';
import { measureLayout } from './layoutProfile';
import { markLines, type MarkedLine } from './markLines';
import { markNumberedScenes } from './markNumberedScenes';
import { markPlaceHeadings } from './markPlaceHeadings';
import { markTitleBlock } from './markTitleBlock';
import { findLicenceBounds, splitPlay } from './playBounds';
import { removeArtifacts } from './removeArtifacts';
import { segmentBlocks } from './segmentBlocks';
import { separateBareNames } from './separateBareNames';
import { separateEnclosedNames } from './separateEnclosedNames';
import { SpeechFormatter } from './SpeechFormatter';
import { splitDualDialogue } from './splitDualDialogue';
import { splitEmbeddedLabels } from './splitEmbeddedLabels';
import { createSupplementaryScenes, extractTitle } from './supplementaryText';

interface DetectedScript {
  title: string | undefined;
  language: string;
  scenes: ParsedScene[];
}

/** Names in brackets or with no separator are weak evidence, and count only if no others are found. */
async function markSpeakers(
  document: LayoutDocument,
  task: ImportTask,
): Promise<MarkedLine[]> {
  const markedLines = await markLines(document, task);
  const labelCount = markedLines.filter(line => line.label).length;
  if (labelCount > markedLines.length * 0.1) {
    return markedLines;
  }
  const lines =
    separateEnclosedNames(document.lines, labelCount) ??
    separateBareNames(document.lines, labelCount);
  return lines ? markLines({ ...document, lines }, task) : markedLines;
}

async function detectScenes(
  lines: readonly MarkedLine[],
  cast: Cast,
  document: LayoutDocument,
  language: string,
  task: ImportTask,
): Promise<ParsedScene[]> {
  const profile = measureLayout(lines, document);
  const segments = await segmentBlocks(lines, profile, task);
  const model = new DirectionModel(cast.spellings, language);
  if (!profile.hasActionColumn) {
    await model.train(
      segments.filter(block => !block.firstLine.role),
      task,
    );
  }
  const blocks = lines.every(line => line.role)
    ? segments
    : await splitEmbeddedLabels(
        correctSceneOpenings(segments, cast, model),
        cast,
        task,
      );
  const classifiedBlocks =
    cast.spellings.length > 0
      ? await classifyBlocks(blocks, profile, model, task)
      : await task.map(blocks, classifyMonologueBlock);
  const formatter = new SpeechFormatter(classifiedBlocks, profile, model);
  return assembleScenes(classifiedBlocks, cast, formatter, task);
}

/** Finds the title, language, scenes, speakers and speeches in laid-out text. */
export async function detectScript(
  document: LayoutDocument,
  task: ImportTask,
): Promise<DetectedScript> {
  const licence = findLicenceBounds(document.lines);
  const bodyLines = markNumberedScenes(
    markTitleBlock(document.lines.slice(licence.start, licence.end)),
  );
  const cleanLines = await splitDualDialogue(
    alignCopiedPages(await removeArtifacts(bodyLines, task)),
    task,
  );
  const lines = await markPlaceHeadings(
    await markSpeakers({ ...document, lines: cleanLines }, task),
    task,
  );
  const sections = splitPlay(lines);
  await task.yieldControl();
  const playLines = await bracketItalicDirections(
    sections.play,
    document.isWrapped,
    task,
  );
  const headerLines = document.lines.slice(0, licence.start);
  const { title, frontLines } = extractTitle(
    document,
    headerLines,
    sections.front,
  );
  const backLines = [...sections.back, ...document.lines.slice(licence.end)];
  const language = detectLanguage(playLines);
  const cast = new Cast(playLines, sections.front);
  return {
    title,
    language,
    scenes: [
      ...(await createSupplementaryScenes(
        'Front matter',
        frontLines,
        document.isWrapped,
        task,
      )),
      ...(await detectScenes(playLines, cast, document, language, task)),
      ...(await createSupplementaryScenes(
        'End notes',
        backLines,
        document.isWrapped,
        task,
      )),
    ],
  };
}
