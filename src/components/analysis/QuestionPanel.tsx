import chunk from 'lodash/chunk';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AnswerDrafts } from '../../hooks/analysis/useAnswerDrafts';
import { usePalette } from '../../theme/appearance';
import { corner } from '../../theme/tokens';
import {
  analysisTopicSchema,
  type Analysis,
  type AnalysisTopic,
} from '../../types/analysis';
import { NOTE_TOPIC_LABELS, noteTextSchema } from '../../types/note';
import { AppText, Segments, TextField } from '../ui';

const TOPIC_ROWS = chunk(analysisTopicSchema.options, 3);

/** One question at a time, with the actor's answer. */
export function QuestionPanel({
  analysis,
  drafts,
}: {
  analysis: Analysis;
  drafts: AnswerDrafts;
}): ReactElement {
  const palette = usePalette();
  const [topic, setTopic] = useState<AnalysisTopic>('want');
  const createOption = (value: AnalysisTopic) => ({
    value,
    label:
      NOTE_TOPIC_LABELS[value] +
      (drafts.getAnswer(value).trim() === '' ? '' : ' ✓'),
  });
  return (
    <>
      <View style={[styles.topics, { backgroundColor: palette.field }]}>
        {TOPIC_ROWS.map((topics, index) => (
          <Segments
            key={index}
            label={index === 0 ? 'Questions' : 'More questions'}
            options={topics.map(createOption)}
            value={topic}
            onChange={setTopic}
          />
        ))}
      </View>
      <AppText
        testID="analysis-question"
        aria-live="polite"
        accessibilityLanguage={analysis.language}
        style={styles.question}
      >
        {analysis.questions[topic]}
      </AppText>
      <TextField
        key={topic}
        label="Your answer"
        multiline
        maxLength={noteTextSchema.maxLength ?? undefined}
        value={drafts.getAnswer(topic)}
        onChangeText={text => drafts.setAnswer(topic, text)}
        style={styles.answer}
      />
    </>
  );
}

const styles = StyleSheet.create({
  topics: { borderRadius: corner.md },
  // Three rows of text, so that the tabs stay still between most questions.
  question: { minHeight: 63 },
  answer: { minHeight: 80 },
});
