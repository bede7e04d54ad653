import CalendarDays from 'lucide-react-native/icons/calendar-days';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  useLearning,
  type LearningOptions,
} from '../../hooks/learning/useLearning';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { useWakeLock } from '../../hooks/useWakeLock';
import { getStableScope } from '../../services/learning/scopes';
import { space } from '../../theme/tokens';
import type { Scope } from '../../types/progress';
import { HideMethodSegments } from '../practice/HidingControls';
import { IconButton, MenuSheet, Screen } from '../ui';
import { PassageView } from './PassageView';
import { EmptyPass, PassSummary } from './PassSummary';
import { ResumeChip } from './ResumeChip';
import { ScopeChips } from './ScopeChips';

interface LearnViewProps extends LearningOptions {
  title: string;
  onBack(): void;
  onTest?(scope: Scope): void;
  onOpenPlan?(): void;
}

/** A whole screen: one pass after another through the actor's lines. */
export function LearnView({
  title,
  onBack,
  onTest,
  onOpenPlan,
  ...options
}: LearnViewProps): ReactElement {
  const learning = useLearning(options);
  const { part, position, line, lineIds } = learning;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const testLines = onTest && (() => onTest(getStableScope(position, lineIds)));
  useWakeLock(useIsScreenFocused() && line !== undefined);

  return (
    <Screen
      title={title}
      isScrollable={false}
      onBack={onBack}
      headerRight={
        <IconButton
          icon={EllipsisVertical}
          label="Learn options"
          onPress={() => setIsMenuOpen(true)}
        />
      }
    >
      <View style={styles.controls}>
        <HideMethodSegments
          value={position.method}
          onChange={method => learning.changeHiding({ method })}
        />
        {!options.onFinish && (
          <>
            <ScopeChips
              part={part}
              scope={position.scope}
              isWeakOnly={position.isWeakOnly}
              scopeLineIds={learning.scopeLineIds}
              currentLineId={line?.id}
              onChange={learning.changeLines}
            />
            <ResumeChip learning={learning} />
          </>
        )}
      </View>
      {line ? (
        <PassageView
          key={`${line.id}/${learning.passageIndex}`}
          learning={learning}
          line={line}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.summary}>
          {lineIds.length > 0 || options.onFinish ? (
            <PassSummary
              learning={learning}
              onTest={testLines}
              onContinue={options.onFinish}
              onDone={onBack}
            />
          ) : (
            <EmptyPass learning={learning} onTest={onTest} />
          )}
        </ScrollView>
      )}
      {isMenuOpen && (
        <MenuSheet
          title="Learn options"
          onClose={() => setIsMenuOpen(false)}
          items={[
            {
              title: 'Start from the top',
              icon: RotateCcw,
              onPress: () => learning.repeatPass(),
            },
            testLines !== undefined && {
              title: 'Test these lines',
              icon: ListChecks,
              onPress: testLines,
            },
            onOpenPlan !== undefined && {
              title: 'Off-book plan',
              icon: CalendarDays,
              onPress: onOpenPlan,
            },
          ]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    gap: space.xs,
  },
  summary: { flexGrow: 1, padding: space.lg },
});
