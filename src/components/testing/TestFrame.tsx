import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../constants/format';
import type { TestPreferences } from '../../hooks/learning/useAttempts';
import type { TestRun } from '../../hooks/learning/useTestRun';
import { space } from '../../theme/tokens';
import {
  AppText,
  ConfirmSheet,
  ErrorBanner,
  IconButton,
  ProgressBar,
  Screen,
} from '../ui';

export interface TestModeProps {
  title: string;
  run: TestRun;
  preferences: TestPreferences;
  onBack(): void;
}

interface TestFrameProps extends TestModeProps {
  /** Runs before the question about ending early opens. */
  onEndRequest?(): void;
  keepsEndVisible?: boolean;
  footer: ReactNode;
  children: ReactNode;
}

/** The header and progress that a spoken and a typed test share. */
export function TestFrame({
  title,
  run: { attempt, answerCount, feedback, finish },
  onEndRequest,
  onBack,
  keepsEndVisible,
  footer,
  children,
}: TestFrameProps): ReactElement {
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const lineNumber = Math.min(
    attempt.lineCount,
    answerCount + (feedback ? 0 : 1),
  );
  return (
    <Screen
      title={title}
      onBack={onBack}
      keepsEndVisible={keepsEndVisible}
      footer={footer}
      headerRight={
        <IconButton
          icon={Flag}
          label="End the test"
          isDisabled={answerCount === 0}
          onPress={() => {
            onEndRequest?.();
            setIsConfirmingEnd(true);
          }}
        />
      }
    >
      <View style={styles.progress}>
        <View style={styles.labels}>
          <AppText
            variant="caption"
            tone="quiet"
            numberOfLines={1}
            style={styles.scope}
          >
            {attempt.label}
          </AppText>
          <AppText variant="caption" tone="quiet">
            Line {lineNumber} of {attempt.lineCount}
          </AppText>
        </View>
        <ProgressBar
          label="Progress through the test"
          fraction={answerCount / attempt.lineCount}
        />
      </View>
      <ErrorBanner
        message={finish.errorMessage}
        action={{ label: 'Try again', onPress: finish.run }}
      />
      <View style={styles.body}>{children}</View>
      {isConfirmingEnd && (
        <ConfirmSheet
          title="End the test here?"
          message={`You’ll be scored on the ${formatCount(answerCount, 'line')} so far.`}
          confirmLabel="See my results"
          cancelLabel="Keep going"
          isDestructive={false}
          onConfirm={() => finish.run()}
          onClose={() => setIsConfirmingEnd(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.sm },
  labels: { flexDirection: 'row', gap: space.md },
  scope: { flex: 1 },
  body: { flexGrow: 1, justifyContent: 'center', gap: space.md },
});
