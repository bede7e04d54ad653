import type { ReactElement } from 'react';
import { useSuggestions } from '../../hooks/feed/usePeople';
import { RowGroup } from '../ui';
import { FollowButton } from './FollowButton';
import { PersonRow } from './PersonRow';

const SOURCE_LABELS = {
  troupe: 'In your troupe',
  publicPost: 'Posts publicly',
};

/** Renders nothing when there is nobody to suggest. */
export function SuggestedPeople({
  onOpenProfile,
}: {
  onOpenProfile(userId: string): void;
}): ReactElement | null {
  const suggestions = useSuggestions();
  return suggestions.length === 0 ? null : (
    <RowGroup title="People to follow">
      {suggestions.map(({ userId, source }) => (
        <PersonRow
          key={userId}
          userId={userId}
          subtitle={SOURCE_LABELS[source]}
          trailing={<FollowButton userId={userId} />}
          onOpenProfile={onOpenProfile}
        />
      ))}
    </RowGroup>
  );
}
