import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactElement } from 'react';
import { usePeopleSearch } from '../../hooks/feed/usePeople';
import { getUserMessage } from '../../types/errors';
import { Banner, LoadingView, RowGroup, StatusView } from '../ui';
import { FollowButton } from './FollowButton';
import { PersonRow } from './PersonRow';

interface SearchResultsProps {
  text: string;
  onOpenProfile(userId: string): void;
}

export function SearchResults({
  text,
  onOpenProfile,
}: SearchResultsProps): ReactElement | null {
  const {
    data: userIds = [],
    error,
    isFetching,
    isPaused,
    refetch,
  } = usePeopleSearch(text);
  if (isPaused) {
    return null;
  }
  if (userIds.length > 0) {
    return (
      <RowGroup>
        {userIds.map(userId => (
          <PersonRow
            key={userId}
            userId={userId}
            trailing={<FollowButton userId={userId} />}
            onOpenProfile={onOpenProfile}
          />
        ))}
      </RowGroup>
    );
  }
  if (isFetching) {
    return <LoadingView label="Searching" />;
  }
  return error ? (
    <Banner
      tone="danger"
      message={getUserMessage(error)}
      action={{ label: 'Try again', onPress: () => void refetch() }}
    />
  ) : (
    <StatusView
      icon={UserSearch}
      title="Nobody by that name"
      message="Check the spelling, or try just their first name or surname."
    />
  );
}
