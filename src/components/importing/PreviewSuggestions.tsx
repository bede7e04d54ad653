import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import GitMerge from 'lucide-react-native/icons/git-merge';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../constants/format';
import type { MergeSuggestions } from '../../hooks/importing/useMergeSuggestions';
import { usePalette } from '../../theme/appearance';
import { space } from '../../theme/tokens';
import { AppText, Chip, IconButton, RowGroup } from '../ui';

/** More would push the cast off the screen; the next appears as each is answered. */
const VISIBLE_MERGE_COUNT = 2;

interface SuggestionRowProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  children: ReactNode;
}

function SuggestionRow({
  icon: Icon,
  title,
  subtitle,
  children,
}: SuggestionRowProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      <Icon size={20} color={palette.warning} />
      <View style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" tone="quiet">
          {subtitle}
        </AppText>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

interface PreviewSuggestionsProps {
  merges: MergeSuggestions;
  doubtfulLineCount: number;
  onReviewLines(): void;
}

export function PreviewSuggestions({
  merges,
  doubtfulLineCount,
  onReviewLines,
}: PreviewSuggestionsProps): ReactElement {
  return (
    <RowGroup>
      {merges.suggestions.slice(0, VISIBLE_MERGE_COUNT).map(suggestion => {
        const { sourceName, targetName, lineCount } = suggestion;
        return (
          <SuggestionRow
            key={sourceName}
            icon={GitMerge}
            title={`Is “${sourceName}” ${targetName}?`}
            subtitle={`${formatCount(lineCount, 'line uses', 'lines use')} this name`}
          >
            <Chip
              isAccented
              label="Merge"
              accessibilityLabel={`Merge ${sourceName} into ${targetName}`}
              onPress={() => merges.accept(suggestion)}
            />
            <View style={styles.dismiss}>
              <IconButton
                icon={X}
                tone="quiet"
                label={`Keep ${sourceName} separate`}
                onPress={() => merges.dismiss(suggestion)}
              />
            </View>
          </SuggestionRow>
        );
      })}
      {doubtfulLineCount > 0 && (
        <SuggestionRow
          icon={CircleAlert}
          title={`${formatCount(doubtfulLineCount, 'line')} to check`}
          subtitle="It isn't clear who speaks"
        >
          <Chip isAccented label="Review" onPress={onReviewLines} />
        </SuggestionRow>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  texts: { flex: 1 },
  actions: { flexDirection: 'row' },
  dismiss: { marginRight: -space.md },
});
