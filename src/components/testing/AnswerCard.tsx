import Check from 'lucide-react-native/icons/check';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useServices';
import { PASS_SCORE } from '../../memory/lineResults';
import { scoreLine } from '../../memory/scoring';
import { tokenizeWords, truncateToLastWords } from '../../memory/words';
import { canOverrule, overruleAnswer } from '../../services/learning/attempts';
import type { Part } from '../../services/learning/part';
import { space } from '../../theme/tokens';
import type { Answer } from '../../types/attempt';
import { WordDiffText } from '../script/WordDiffText';
import { AppText, Card, Chip, ChipGroup, ErrorBanner } from '../ui';

const CUE_WORD_COUNT = 3;

function describeCue(cueText: string, language: string): string {
  return tokenizeWords(cueText, language).length === 0
    ? 'Top of the scene'
    : `After “${truncateToLastWords(cueText, language, CUE_WORD_COUNT)}”`;
}

interface AnswerCardProps {
  part: Part;
  attemptId: string;
  answer: Answer;
  /** Defaults to the end of the cue. */
  heading?: string;
}

/** One scored line, with each dropped, added and changed word marked. */
export function AnswerCard({
  part,
  attemptId,
  answer,
  heading,
}: AnswerCardProps): ReactElement {
  const session = useSession();
  const { language } = part.content.script;
  const { lineText, answerText, input, isOverruled, score } = answer;
  const diff = useMemo(
    () =>
      isOverruled
        ? []
        : scoreLine(lineText, answerText, { language, input }).diff,
    [isOverruled, lineText, answerText, language, input],
  );
  const overrule = useAction(() =>
    overruleAnswer(session, part, attemptId, answer),
  );
  return (
    <Card testID="answer">
      <View style={styles.header}>
        <AppText variant="speaker" tone="quiet" style={styles.heading}>
          {heading ?? describeCue(answer.cueText, language)}
        </AppText>
        <View accessible role="note" aria-label={`Score ${score}`}>
          <AppText
            variant="speaker"
            tone={score < PASS_SCORE ? 'warning' : 'accent'}
          >
            {score}
          </AppText>
        </View>
      </View>
      <WordDiffText text={lineText} diff={diff} />
      {canOverrule(part, answer) && (
        <ChipGroup>
          <Chip icon={Check} label="I said it right" onPress={overrule.run} />
        </ChipGroup>
      )}
      <ErrorBanner message={overrule.errorMessage} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: space.md },
  heading: { flex: 1 },
});
