import groupBy from 'lodash/groupBy';
import { useMemo } from 'react';
import { getDailyWork, type DailyWork } from '../../memory/dailyWork';
import { computeTotals, getMemorizedPercent } from '../../memory/lineStatus';
import {
  listLineStatuses,
  listWeakLineIds,
  type Part,
} from '../../services/learning/part';
import type { Scene } from '../../types/script';
import { useToday } from './useToday';

export interface SceneProgress {
  scene: Scene;
  lineCount: number;
  weakCount: number;
  memorizedPercent: number;
}

export interface PlanOverview {
  memorizedPercent: number;
  work: DailyWork;
  weakLineIds: string[];
  /** The scenes in which the actor speaks. */
  scenes: SceneProgress[];
}

export function useOffBookPlan(part: Part): PlanOverview {
  const today = useToday();
  return useMemo(() => {
    const statuses = listLineStatuses(part);
    const statusesBySceneId = groupBy(statuses, status => status.line.sceneId);
    const totals = computeTotals(statuses);
    return {
      memorizedPercent: totals.memorizedPercent,
      work: getDailyWork(totals, part.summary.plan, today),
      weakLineIds: listWeakLineIds(part),
      scenes: part.content.scenes.flatMap(scene => {
        const lines = statusesBySceneId[scene.id];
        return lines
          ? {
              scene,
              lineCount: lines.length,
              weakCount: lines.filter(({ progress }) => progress?.isWeak)
                .length,
              memorizedPercent: getMemorizedPercent(lines),
            }
          : [];
      }),
    };
  }, [part, today]);
}
