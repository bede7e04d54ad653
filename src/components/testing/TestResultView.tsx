import { FlashList } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnswers, useAttempts } from '../../hooks/learning/useAttempts';
import { PASS_SCORE } from '../../memory/lineResults';
import type { Part } from '../../services/learning/part';
import { space } from '../../theme/tokens';
import type { Answer } from '../../types/attempt';
import { AdviceSection } from '../analysis/AdviceSection';
import {
  Banner,
  Button,
  GroupTitle,
  LoadingView,
  OfflineBanner,
  Screen,
} from '../ui';
import { AnswerCard } from './AnswerCard';
import { ScoreCard } from './ScoreCard';

/** A longer list would bury the advice. */
const MAX_CARD_COUNT_ABOVE_ADVICE = 4;

export interface TestResultViewProps {
  part: Part;
  attemptId: string;
  onDrill(lineIds: string[]): void;
  onBack(): void;
}

/** A string is a section's title. */
function createSection(title: string, answers: Answer[]): (string | Answer)[] {
  return answers.length > 0 ? [title, ...answers] : [];
}

export function TestResultView({
  part,
  attemptId,
  onDrill,
  onBack,
}: TestResultViewProps): ReactElement {
  const scriptId = part.content.script.id;
  const { attempts } = useAttempts(scriptId);
  const answers = useAnswers(scriptId, attemptId);
  const attempt = attempts.find(({ id }) => id === attemptId);
  if (!attempt || !answers.isLoaded) {
    return (
      <Screen title="Your test" onBack={onBack}>
        <LoadingView label="Getting your results" />
      </Screen>
    );
  }

  const [failedAnswers, imperfectAnswers] = partition(
    sortBy(
      answers.records.filter(({ score }) => score < 100),
      answer => answer.answeredAt,
    ),
    ({ score }) => score < PASS_SCORE,
  );
  const drillLineIds = (
    failedAnswers.length > 0 ? failedAnswers : imperfectAnswers
  ).map(({ id }) => id);
  const isComplete = answers.records.length >= attempt.answerCount;
  const advice = (
    <AdviceSection scriptId={scriptId} attempt={attempt} onDrill={onDrill} />
  );
  const isAdviceFirst =
    failedAnswers.length + imperfectAnswers.length >
    MAX_CARD_COUNT_ABOVE_ADVICE;
  return (
    <Screen
      title="Your test"
      isScrollable={false}
      onBack={onBack}
      footer={
        drillLineIds.length > 0 ? (
          <Button
            label={
              drillLineIds.length === 1
                ? 'Drill this line'
                : `Drill these ${drillLineIds.length} lines`
            }
            onPress={() => onDrill(drillLineIds)}
          />
        ) : (
          <Button label="Done" onPress={onBack} />
        )
      }
    >
      <FlashList
        data={[
          ...createSection('Where you stumbled', failedAnswers),
          ...createSection('Small slips', imperfectAnswers),
        ]}
        keyExtractor={item => (typeof item === 'string' ? item : item.id)}
        getItemType={item => typeof item}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.item}>
            <ScoreCard attempt={attempt} attempts={attempts} />
            {!isComplete && (
              <OfflineBanner message="This test was taken on another device. Go online to see its lines." />
            )}
            {isComplete && drillLineIds.length === 0 && (
              <Banner
                tone="accent"
                icon={CircleCheck}
                title="Word perfect"
                message="Nothing dropped, added or changed."
              />
            )}
            {isAdviceFirst && advice}
          </View>
        }
        ListFooterComponent={isAdviceFirst ? null : advice}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <GroupTitle>{item}</GroupTitle>
          ) : (
            <View style={styles.item}>
              <AnswerCard part={part} attemptId={attemptId} answer={item} />
            </View>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  item: { paddingBottom: space.md, gap: space.md },
});
