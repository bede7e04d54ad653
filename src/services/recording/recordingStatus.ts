import { hasSpokenWords } from '../../memory/lineText';
import type { Recording } from '../../types/recording';
import type { Line } from '../../types/script';
import { isRecordingOutdated, isRecordingUploaded } from './recordings';

/** `unavailable` was recorded on another phone, and never uploaded. */
export type RecordingStatus =
  'missing' | 'recorded' | 'outdated' | 'unavailable';

export interface RecordableLine {
  line: Line;
  /** The speech before `line` in its scene. */
  cue: Line | undefined;
  recording: Recording | undefined;
  status: RecordingStatus;
}

function getStatus(
  line: Line,
  recording: Recording | undefined,
  unavailableKeys: ReadonlySet<string>,
): RecordingStatus {
  if (!recording) {
    return 'missing';
  }
  if (
    unavailableKeys.has(recording.mediaKey) &&
    !isRecordingUploaded(recording)
  ) {
    return 'unavailable';
  }
  return isRecordingOutdated(recording, line) ? 'outdated' : 'recorded';
}

/** The speeches of `lines` that have words to say; only those of `characterId` if it is given. */
export function listRecordableLines(
  lines: readonly Line[],
  recordingsByLineId: ReadonlyMap<string, Recording>,
  unavailableKeys: ReadonlySet<string>,
  characterId?: string,
): RecordableLine[] {
  const items: RecordableLine[] = [];
  let previous: Line | undefined;
  for (const line of lines.filter(({ kind }) => kind === 'dialogue')) {
    const isIncluded =
      characterId === undefined || line.characterIds.includes(characterId);
    if (isIncluded && hasSpokenWords(line)) {
      const recording = recordingsByLineId.get(line.id);
      items.push({
        line,
        cue: previous?.sceneId === line.sceneId ? previous : undefined,
        recording,
        status: getStatus(line, recording, unavailableKeys),
      });
    }
    previous = line;
  }
  return items;
}

export function needsRecording({ status }: RecordableLine): boolean {
  return status !== 'recorded';
}

/** A retake is one line. Any other run continues through the later lines that need recording. */
export function planRun(
  items: readonly RecordableLine[],
  startIndex: number,
): Line[] {
  const [first, ...rest] = items.slice(startIndex);
  if (!first) {
    return [];
  }
  const following = needsRecording(first) ? rest.filter(needsRecording) : [];
  return [first, ...following].map(({ line }) => line);
}

/** The first line that needs recording, in `sceneId` if the character speaks there. */
export function findStartLineId(
  items: readonly RecordableLine[],
  sceneId: string | undefined,
): string | undefined {
  const sceneItems = items.filter(({ line }) => line.sceneId === sceneId);
  const candidates = sceneItems.length > 0 ? sceneItems : items;
  return (candidates.find(needsRecording) ?? candidates[0])?.line.id;
}
