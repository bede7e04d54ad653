import { FlashList } from '@shopify/flash-list';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useConnections } from '../../hooks/feed/usePeople';
import type { ConnectionList } from '../../services/feed/feedQueries';
import { space } from '../../theme/tokens';
import { ListFooter } from '../feed/ListFooter';
import { AppText, Button, GroupItem, StatusView } from '../ui';
import { FollowButton } from './FollowButton';
import { FollowerRow } from './FollowerRow';
import { PersonRow } from './PersonRow';

const LIST_TEXTS = {
  requests: {
    emptyTitle: 'No requests',
    explanation:
      'People who ask to follow you see only your public posts until you accept them.',
  },
  followers: {
    emptyTitle: 'No followers yet',
    explanation:
      'Followers whom you accept are your contacts. They see what you share with contacts.',
  },
  following: {
    emptyTitle: "You don't follow anyone yet",
    explanation: 'Posts from the people you follow appear in your feed.',
  },
};

interface ConnectionRowsProps {
  list: ConnectionList;
  onOpenProfile(userId: string): void;
  onFindPeople(): void;
}

export function ConnectionRows({
  list,
  onOpenProfile,
  onFindPeople,
}: ConnectionRowsProps): ReactElement {
  const people = useConnections(list);
  const { emptyTitle, explanation } = LIST_TEXTS[list];
  return (
    <FlashList
      data={people.items}
      keyExtractor={userId => userId}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      onEndReached={people.loadMore}
      renderItem={({ item: userId, index }) => (
        // Keyed, so that a recycled row never confirms for another person.
        <GroupItem
          key={userId}
          isFirst={index === 0}
          isLast={index === people.items.length - 1}
        >
          {list === 'following' ? (
            <PersonRow
              userId={userId}
              trailing={<FollowButton userId={userId} />}
              onOpenProfile={onOpenProfile}
            />
          ) : (
            <FollowerRow
              followerId={userId}
              isRequest={list === 'requests'}
              onOpenProfile={onOpenProfile}
            />
          )}
        </GroupItem>
      )}
      ListFooterComponent={
        <ListFooter list={people} loadingLabel="Getting people">
          {people.items.length === 0 ? (
            <StatusView icon={Users} title={emptyTitle} message={explanation}>
              <Button label="Find people" onPress={onFindPeople} />
            </StatusView>
          ) : (
            <AppText variant="caption" tone="quiet" style={styles.explanation}>
              {explanation}
            </AppText>
          )}
        </ListFooter>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  explanation: { paddingTop: space.sm },
});
