import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOffBookPlan } from '../../../hooks/learning/useOffBookPlan';
import type { Part } from '../../../services/learning/part';
import { space } from '../../../theme/tokens';
import type { Scope } from '../../../types/progress';
import { Button, GroupItem, Screen } from '../../ui';
import { OffBookDateSheet } from './OffBookDateSheet';
import { PlanHeader } from './PlanHeader';
import { SceneProgressRow } from './SceneProgressRow';

export interface PlanViewProps {
  part: Part;
  onLearn(scope: Scope): void;
  onBack(): void;
}

export function PlanView({
  part,
  onLearn,
  onBack,
}: PlanViewProps): ReactElement {
  const overview = useOffBookPlan(part);
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const { plan } = part.summary;
  const chooseDate = (): void => setIsChoosingDate(true);
  return (
    <Screen
      title="Off-book plan"
      isScrollable={false}
      onBack={onBack}
      footer={
        plan ? (
          overview.work.minutes > 0 && (
            <Button
              label="Start today’s lines"
              onPress={() => onLearn({ kind: 'today' })}
            />
          )
        ) : (
          <Button label="Set an off-book date" onPress={chooseDate} />
        )
      }
    >
      <FlashList
        data={overview.scenes}
        keyExtractor={({ scene }) => scene.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <PlanHeader
            overview={overview}
            plan={plan}
            onChooseDate={chooseDate}
            onLearn={onLearn}
          />
        }
        renderItem={({ item, index }) => (
          <GroupItem
            isFirst={index === 0}
            isLast={index === overview.scenes.length - 1}
          >
            <SceneProgressRow
              progress={item}
              onPress={() => onLearn({ kind: 'scene', sceneId: item.scene.id })}
            />
          </GroupItem>
        )}
      />
      {isChoosingDate && (
        <OffBookDateSheet
          part={part}
          onClose={() => setIsChoosingDate(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
});
