import { FlashList } from '@shopify/flash-list';
import countBy from 'lodash/countBy';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../constants/format';
import { useScriptEditor } from '../../hooks/editing/useScriptEditor';
import { useAction } from '../../hooks/useAction';
import { useDevices } from '../../hooks/useServices';
import {
  listDraftDifferences,
  type DraftDifference,
} from '../../services/editing/draftDifferences';
import { planDraft } from '../../services/editing/planDraft';
import { space } from '../../theme/tokens';
import type { ParsedScript } from '../../types/parsedScript';
import type { OpenScript } from '../script/ScriptGate';
import {
  AppText,
  Banner,
  Button,
  Card,
  ErrorBanner,
  GroupTitle,
  Screen,
  Segments,
} from '../ui';
import { DraftDifferenceCard } from './DraftDifferenceCard';

export interface DraftReviewProps {
  draft: ParsedScript;
  onBack(): void;
  onDone(): void;
}

const DIFFERENCE_LABELS = {
  changed: 'changed',
  added: 'new',
  cut: 'cut',
  moved: 'moved',
};

/** As in "3 changed · 1 cut". */
function describeCounts(countsByType: Record<string, number>): string {
  return Object.entries(DIFFERENCE_LABELS)
    .filter(([type]) => type in countsByType)
    .map(([type, label]) => `${countsByType[type]} ${label}`)
    .join(' · ');
}

export function DraftReview({
  content,
  role,
  draft,
  onBack,
  onDone,
}: DraftReviewProps & OpenScript): ReactElement {
  const { createId } = useDevices();
  const editor = useScriptEditor(content.script.id);
  const [filter, setFilter] = useState<'all' | 'mine'>('all');
  const plan = useMemo(
    () => planDraft(content, draft, createId),
    [content, draft, createId],
  );
  const differences = useMemo(
    () => listDraftDifferences(content, draft, plan.lines),
    [content, draft, plan],
  );
  const acceptance = useAction(() =>
    editor.apply('New draft in place', plan.changes).then(onDone),
  );

  const isMine = ({ characterIds }: DraftDifference): boolean =>
    characterIds.some(id => role.characterIds.includes(id));
  const ownDifferences = differences.filter(isMine);
  const shownDifferences = filter === 'mine' ? ownDifferences : differences;
  const counts = countBy(differences, ({ type }) => type);

  const header = (
    <View style={styles.header}>
      <Card>
        <AppText variant="title">
          {differences.length === 0
            ? 'No line has changed'
            : formatCount(differences.length, 'difference')}
        </AppText>
        {differences.length > 0 && <AppText>{describeCounts(counts)}</AppText>}
        <AppText variant="caption" tone="quiet">
          Your notes, recordings and progress stay with their lines. Lines whose
          words or cue changed come back for review.
        </AppText>
      </Card>
      {(counts.cut ?? 0) > content.lines.length / 2 && (
        <Banner message="This draft cuts more than half of the script. Check that it is the whole of the same play." />
      )}
      {content.script.troupeId !== null && (
        <Banner message="This script is shared, so the whole troupe gets the new draft." />
      )}
      {ownDifferences.length > 0 && (
        <Segments
          label="Show"
          value={filter}
          onChange={setFilter}
          options={[
            { value: 'all', label: 'Everything' },
            { value: 'mine', label: `My lines · ${ownDifferences.length}` },
          ]}
        />
      )}
    </View>
  );

  return (
    <Screen
      title="What changed"
      isScrollable={false}
      onBack={onBack}
      footer={
        <>
          <ErrorBanner message={acceptance.errorMessage} />
          {plan.changes.length > 0 ? (
            <Button
              label="Use the new draft"
              isBusy={acceptance.isPending}
              onPress={acceptance.run}
            />
          ) : (
            <Button label="Back to my script" onPress={onDone} />
          )}
        </>
      }
    >
      <FlashList
        data={shownDifferences}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <>
            {item.sceneHeading !==
              shownDifferences[index - 1]?.sceneHeading && (
              <GroupTitle>{item.sceneHeading}</GroupTitle>
            )}
            <DraftDifferenceCard
              difference={item}
              language={content.script.language}
              isMine={isMine(item)}
            />
          </>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  header: { gap: space.md, paddingBottom: space.sm },
});
