import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Learning } from '../../hooks/learning/useLearning';
import { useRecall, type Recall } from '../../hooks/learning/useRecall';
import { findChange } from '../../memory/lineStatus';
import { formatCharacterNames } from '../../memory/lineText';
import { getCuedLine } from '../../services/learning/part';
import { space } from '../../theme/tokens';
import type { Line } from '../../types/script';
import { ChosenAction } from '../analysis/ChosenAction';
import { CueLine } from '../practice/CueLine';
import { CurrentLineCard } from '../practice/CurrentLineCard';
import { FollowingScrollView } from '../practice/FollowingScrollView';
import { AppText } from '../ui';
import { LineCue } from './LineCue';
import { RecallPanel } from './RecallPanel';

const CHANGE_NOTICES = {
  text: 'This line has changed since you learnt it.',
  cue: 'Your cue has changed since you learnt this line.',
};

function describePassage({
  passages,
  passageIndex,
}: Learning): string | undefined {
  const sentenceCount = passages.length - 1;
  if (sentenceCount === 0) {
    return undefined;
  }
  return passageIndex < sentenceCount
    ? `Part ${passageIndex + 1} of ${sentenceCount}`
    : 'Whole speech';
}

function getHint({ position }: Learning, { view }: Recall): string {
  if (view === 'checking') {
    return 'Did you have it?';
  }
  const hidesNothing = position.method === 'words' && position.hideLevel === 0;
  return view === 'studying' || hidesNothing
    ? 'Read it aloud'
    : 'Tap a gap to peek';
}

/** The current line or sentence under its cue, with the panel that answers it. */
export function PassageView({
  learning,
  line,
}: {
  learning: Learning;
  line: Line;
}): ReactElement {
  const { part, position, passages, passageIndex, lineIds } = learning;
  const { content, progressByLineId } = part;
  const { language } = content.script;
  const text = passages[passageIndex] ?? line.text;
  const recall = useRecall(learning, text);
  const cuedLine = getCuedLine(content, line);
  const change = findChange(cuedLine, progressByLineId.get(line.id), language);
  const speakerName = formatCharacterNames(content, line.characterIds);
  const previousPassage =
    text === line.text ? undefined : passages[passageIndex - 1];

  return (
    <>
      <FollowingScrollView
        progress={0}
        header={
          <>
            <LineCue content={content} {...cuedLine} />
            {previousPassage !== undefined && (
              <CueLine speakerName={speakerName} text={previousPassage} />
            )}
          </>
        }
      >
        <CurrentLineCard
          key={recall.retryCount}
          isMine
          speakerName={speakerName}
          detail={describePassage(learning)}
          text={text}
          language={language}
          hiding={
            recall.view === 'hidden'
              ? { method: position.method, level: position.hideLevel }
              : undefined
          }
          onPeek={recall.markPeeked}
        >
          <ChosenAction scriptId={content.script.id} lineId={line.id} />
          {change && (
            <AppText variant="caption" tone="warning">
              {CHANGE_NOTICES[change]}
            </AppText>
          )}
        </CurrentLineCard>
        <AppText variant="caption" tone="quiet" isCentered style={styles.hint}>
          Line {lineIds.indexOf(line.id) + 1} of {lineIds.length} ·{' '}
          {getHint(learning, recall)}
        </AppText>
      </FollowingScrollView>
      <RecallPanel learning={learning} recall={recall} />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: space.md },
});
