import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConnectionRows } from '../components/people/ConnectionRows';
import { OfflineBanner, Screen, Segments } from '../components/ui';
import type { ConnectionList } from '../services/feed/feedQueries';
import { space } from '../theme/tokens';

const LISTS = [
  { value: 'requests', label: 'Requests' },
  { value: 'followers', label: 'Followers' },
  { value: 'following', label: 'Following' },
] as const;

interface ConnectionsScreenProps {
  initialList: ConnectionList;
  onBack(): void;
  onOpenProfile(userId: string): void;
  onFindPeople(): void;
}

export function ConnectionsScreen({
  initialList,
  onBack,
  ...callbacks
}: ConnectionsScreenProps): ReactElement {
  const [list, setList] = useState(initialList);
  return (
    <Screen title="People" onBack={onBack} isScrollable={false}>
      <View style={styles.header}>
        <Segments
          label="People"
          options={LISTS}
          value={list}
          onChange={setList}
        />
        <OfflineBanner message="Go online to see and change these lists." />
      </View>
      <ConnectionRows key={list} list={list} {...callbacks} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { padding: space.lg, gap: space.md },
});
