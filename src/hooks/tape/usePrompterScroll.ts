import sumBy from 'lodash/sumBy';
import { useCallback, useEffect, useMemo, useState } from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import { tokenizeWords } from '../../memory/words';
import {
  advanceScrollOffset,
  type ScrollRange,
} from '../../rehearsal/tape/pacing';
import type { SelfTape } from './useSelfTape';

/** How far the text may run ahead of the last word heard, in multiples of the font size. */
const MAX_LEAD_EMS = 3;

interface PrompterScroll {
  /** Where the reading is, in points from the top of the text. It changes on the UI thread. */
  offset: SharedValue<number>;
  reportHeight(lineId: string, height: number): void;
}

export function usePrompterScroll({
  content,
  preferences,
  reader: { run, timings },
}: SelfTape): PrompterScroll {
  const { steps, stepIndex, step, spokenWordCount } = run;
  const { language } = content.script;
  const [heights, setHeights] = useState<Record<string, number>>({});
  const offset = useSharedValue(0);
  const range = useSharedValue<ScrollRange>({
    start: 0,
    end: 0,
    pointsPerMs: 0,
  });

  const wordCount = useMemo(
    () => tokenizeWords(step?.line.text ?? '', language).length,
    [step, language],
  );
  const lineId = step?.line.id ?? '';
  const top = sumBy(
    steps.slice(0, stepIndex),
    ({ line }) => heights[line.id] ?? 0,
  );
  const height = heights[lineId] ?? 0;
  const start = top + (height * spokenWordCount) / Math.max(1, wordCount);
  const maxLead =
    spokenWordCount > 0
      ? MAX_LEAD_EMS * preferences.value.prompterFontSize
      : height;
  const end = Math.min(top + height, start + maxLead);
  const pointsPerMs = height / (timings[lineId]?.durationMs ?? Infinity);
  useEffect(
    () => range.set({ start, end, pointsPerMs }),
    [range, start, end, pointsPerMs],
  );

  const { setActive } = useFrameCallback(
    useCallback(
      ({ timeSincePreviousFrame: elapsedMs }: FrameInfo) => {
        'worklet';
        offset.set(
          advanceScrollOffset(offset.get(), range.get(), elapsedMs ?? 0),
        );
      },
      [offset, range],
    ),
    false,
  );
  const hasStarted = run.phase !== 'ready';
  useEffect(() => {
    setActive(hasStarted);
    offset.set(0);
  }, [setActive, offset, hasStarted]);

  const reportHeight = useCallback(
    (id: string, measuredHeight: number) =>
      setHeights(current => ({ ...current, [id]: measuredHeight })),
    [],
  );
  return { offset, reportHeight };
}
