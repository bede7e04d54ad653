import { useMemo, useState } from 'react';
import type { LineResult } from '../../memory/lineResults';
import { listPassages } from '../../memory/passages';
import {
  findRemainingLine,
  startPass,
  type HideSettings,
  type LearnPass,
} from '../../services/learning/learnPass';
import type { Part } from '../../services/learning/part';
import { saveLearnStep } from '../../services/learning/saveProgress';
import type { LearnPosition } from '../../types/progress';
import type { Line } from '../../types/script';
import { useSession } from '../useServices';
import { useToast } from '../useToast';
import { useToday } from './useToday';

export interface LearningOptions {
  part: Part;
  initialPosition: LearnPosition;
  /** Given in a guided session, which owns the lines and leaves Resume where it was. */
  onFinish?(): void;
}

export interface Learning extends LearnPass {
  part: Part;
  /** Undefined once the pass is over. */
  line: Line | undefined;
  passages: readonly string[];
  passageIndex: number;
  /** Shows a level while the slider is dragged, without storing it. */
  previewHideLevel(hideLevel: number): void;
  changeHiding(settings: Partial<HideSettings>): void;
  /** Starts a new pass. */
  changeLines(fields: Partial<LearnPosition>): void;
  repeatPass(settings?: HideSettings): void;
  skipBack(): void;
  skipForward(): void;
  /** Stores the result, and then moves on unless it is `again`. */
  submitResult(result: LineResult): Promise<void>;
}

export function useLearning({
  part,
  initialPosition,
  onFinish,
}: LearningOptions): Learning {
  const session = useSession();
  const { showError } = useToast();
  const today = useToday();
  const [pass, setPass] = useState(() =>
    startPass(part, initialPosition, today),
  );
  const { position, lineIds } = pass;
  const { language } = part.content.script;

  const line =
    position.lastLineId === null
      ? undefined
      : findRemainingLine(
          part,
          lineIds.slice(lineIds.indexOf(position.lastLineId)),
        );
  const lineIndex = line ? lineIds.indexOf(line.id) : lineIds.length;
  const text = line?.text ?? '';
  const passages = useMemo(
    () => listPassages(text, language),
    [text, language],
  );
  const passageIndex = Math.min(position.passageIndex, passages.length - 1);
  const isWholeLine = passageIndex === passages.length - 1;

  const updatePosition = (fields: Partial<LearnPosition>): LearnPass => ({
    ...pass,
    position: { ...position, ...fields },
  });
  const moveToFirstOf = (candidateIds: readonly string[]): LearnPass =>
    updatePosition({
      lastLineId: findRemainingLine(part, candidateIds)?.id ?? null,
      passageIndex: 0,
    });
  const moveForward = (): LearnPass =>
    isWholeLine
      ? moveToFirstOf(lineIds.slice(lineIndex + 1))
      : updatePosition({ passageIndex: passageIndex + 1 });
  const moveBack = (): LearnPass =>
    passageIndex === 0
      ? moveToFirstOf([...lineIds.slice(0, lineIndex).reverse(), ...lineIds])
      : updatePosition({ passageIndex: passageIndex - 1 });
  const commitPass = (nextPass: LearnPass): void => {
    setPass(nextPass);
    if (!onFinish) {
      saveLearnStep(session, part, { position: nextPass.position }).catch(
        showError,
      );
    }
  };

  return {
    ...pass,
    part,
    line,
    passages,
    passageIndex,
    previewHideLevel: hideLevel => setPass(updatePosition({ hideLevel })),
    changeHiding: settings => commitPass(updatePosition(settings)),
    changeLines: fields =>
      commitPass(startPass(part, { ...position, ...fields }, today)),
    repeatPass: settings =>
      commitPass(
        updatePosition({ ...moveToFirstOf(lineIds).position, ...settings }),
      ),
    skipBack: () => commitPass(moveBack()),
    skipForward: () => commitPass(moveForward()),
    async submitResult(result) {
      const nextPass = result.kind === 'again' ? pass : moveForward();
      if (!line || !isWholeLine) {
        commitPass(nextPass);
        return;
      }
      await saveLearnStep(session, part, {
        position: onFinish ? undefined : nextPass.position,
        answer: { line, result },
      });
      setPass(nextPass);
    },
  };
}
