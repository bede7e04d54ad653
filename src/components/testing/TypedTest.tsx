import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnswerDraft } from '../../hooks/learning/useAnswerDraft';
import { useAction } from '../../hooks/useAction';
import { formatCharacterNames } from '../../memory/lineText';
import { getCuedLine } from '../../services/learning/part';
import { space } from '../../theme/tokens';
import { SCRIPT_LIMITS } from '../../types/script';
import { LineCue } from '../learning/LineCue';
import { AppText, Button, ControlPanel, IconButton, TextField } from '../ui';
import { AnswerCard } from './AnswerCard';
import { TestFrame, type TestModeProps } from './TestFrame';

export function TypedTest(props: TestModeProps): ReactElement {
  const { run, preferences } = props;
  const { part, line, feedback, lastAnswer } = run;
  const [text, setText] = useAnswerDraft(part.content.script.id, line?.id);
  const hasText = text.trim() !== '';
  const check = useAction(async () => {
    await run.submitAnswer(text, 'typed');
    setText('');
  });

  if (feedback) {
    return (
      <TestFrame
        {...props}
        footer={
          <Button
            label={line ? 'Next line' : 'See my results'}
            onPress={run.dismissFeedback}
          />
        }
      >
        <AnswerCard part={part} attemptId={run.attempt.id} answer={feedback} />
        <AppText variant="caption" tone="quiet" isCentered>
          You missed the underlined words. Struck-out words aren’t in the line.
        </AppText>
      </TestFrame>
    );
  }
  return (
    <TestFrame
      {...props}
      keepsEndVisible
      footer={
        <ControlPanel>
          <IconButton
            icon={Mic}
            label="Say it instead"
            onPress={() => preferences.update({ input: 'spoken' })}
          />
          <Button
            variant="secondary"
            label="I’ve dried"
            isDisabled={hasText}
            style={styles.action}
            onPress={check.run}
          />
          <Button
            label="Check"
            isDisabled={!hasText}
            style={styles.action}
            onPress={check.run}
          />
        </ControlPanel>
      }
    >
      {lastAnswer?.score === 100 && (
        <AppText
          aria-live="polite"
          variant="captionBold"
          tone="accent"
          isCentered
        >
          Previous line: word perfect
        </AppText>
      )}
      {line && (
        <LineCue content={part.content} {...getCuedLine(part.content, line)} />
      )}
      <TextField
        autoFocus
        multiline
        label={
          line && part.role.characterIds.length > 1
            ? `Your line, as ${formatCharacterNames(part.content, line.characterIds)}`
            : 'Your line'
        }
        placeholder="Case and punctuation don’t count"
        maxLength={SCRIPT_LIMITS.lineTextLength}
        value={text}
        errorMessage={check.errorMessage}
        onChangeText={setText}
      />
    </TestFrame>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    flexShrink: 1,
    marginHorizontal: space.xs,
    paddingHorizontal: space.sm,
  },
});
