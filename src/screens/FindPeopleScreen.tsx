import { useState, type ReactElement } from 'react';
import { SearchResults } from '../components/people/SearchResults';
import { SuggestedPeople } from '../components/people/SuggestedPeople';
import { AppText, OfflineBanner, Screen, SearchField } from '../components/ui';

interface FindPeopleScreenProps {
  onBack(): void;
  onOpenProfile(userId: string): void;
}

export function FindPeopleScreen({
  onBack,
  onOpenProfile,
}: FindPeopleScreenProps): ReactElement {
  const [text, setText] = useState('');
  return (
    <Screen title="Find people" onBack={onBack}>
      <SearchField
        label="Search by name"
        value={text}
        onChange={setText}
        autoFocus
      />
      <OfflineBanner message="Go online to search for people." />
      {text.trim() === '' ? (
        <>
          <SuggestedPeople onOpenProfile={onOpenProfile} />
          <AppText variant="caption" tone="quiet">
            Follow someone to get their public posts. Once they accept you, you
            also get what they share with contacts.
          </AppText>
        </>
      ) : (
        <SearchResults text={text.trim()} onOpenProfile={onOpenProfile} />
      )}
    </Screen>
  );
}
