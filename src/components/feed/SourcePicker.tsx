import { FlashList } from '@shopify/flash-list';
import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../constants/format';
import type { SourceChoice } from '../../hooks/feed/usePostComposer';
import { useTakes } from '../../hooks/tape/useTakes';
import type { Action } from '../../hooks/useAction';
import {
  formatTakeName,
  getTrimmedDurationMs,
} from '../../services/tape/takes';
import { space } from '../../theme/tokens';
import { MAX_CLIP_MINUTES } from '../../types/post';
import {
  AppText,
  ErrorBanner,
  GroupItem,
  GroupTitle,
  LoadingView,
  Row,
  RowGroup,
} from '../ui';

const LIMITS_TEXT = `A clip can run for ${MAX_CLIP_MINUTES} minutes. Clips and photos are made smaller for sharing. Location data is always removed.`;

export function SourcePicker({
  selection,
}: {
  selection: Action<SourceChoice>;
}): ReactElement {
  const { takes } = useTakes();
  if (selection.isPending) {
    return <LoadingView label="Opening" />;
  }
  return (
    <FlashList
      data={takes}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <ErrorBanner message={selection.errorMessage} />
          <RowGroup title="From your gallery" footnote={LIMITS_TEXT}>
            <Row
              icon={ImageIcon}
              title="Choose a photo"
              hasChevron
              onPress={() => selection.run('photo')}
            />
            <Row
              icon={Video}
              title="Choose a clip"
              hasChevron
              onPress={() => selection.run('clip')}
            />
          </RowGroup>
          <GroupTitle>From your takes</GroupTitle>
        </View>
      }
      ListEmptyComponent={
        <AppText variant="caption" tone="quiet">
          Open a script and tap Self-tape. The takes that you film appear here.
        </AppText>
      }
      renderItem={({ item: take, index }) => (
        <GroupItem isFirst={index === 0} isLast={index === takes.length - 1}>
          <Row
            icon={Film}
            title={`${take.scriptTitle} · ${formatTakeName(take)}`}
            subtitle={[
              formatDuration(getTrimmedDurationMs(take) / 1000),
              take.isKept && 'Kept',
              take.sceneHeading,
            ]
              .filter(Boolean)
              .join(' · ')}
            hasChevron
            onPress={() => selection.run(take)}
          />
        </GroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  header: { gap: space.md },
});
