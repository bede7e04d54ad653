import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import credits from '../assets/credits.json';
import {
  AppText,
  Card,
  CueLamp,
  GroupItem,
  GroupTitle,
  Row,
  Screen,
} from '../components/ui';
import { EMBEDDED_LIBRARIES } from '../constants/embeddedLibraries';
import { useToast } from '../hooks/useToast';
import { space } from '../theme/tokens';

const LIBRARIES = [...EMBEDDED_LIBRARIES, ...credits.libraries];

export function AboutCuelightScreen({
  onBack,
}: {
  onBack(): void;
}): ReactElement {
  const { showError } = useToast();
  return (
    <Screen title="About" isScrollable={false} onBack={onBack}>
      <FlashList
        data={LIBRARIES}
        keyExtractor={({ name }) => name}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <Card>
              <CueLamp state="go" label="Cuelight" variant="title" />
              <AppText tone="quiet">
                A cue light is the lamp backstage that tells an actor to stand
                by, then go.
              </AppText>
              <AppText variant="caption" tone="quiet" selectable>
                Version {credits.version}
              </AppText>
            </Card>
            <GroupTitle>Licences</GroupTitle>
          </View>
        }
        renderItem={({ item: { name, license, url }, index }) => (
          <GroupItem
            isFirst={index === 0}
            isLast={index === LIBRARIES.length - 1}
          >
            <Row
              title={name}
              subtitle={license}
              hasChevron
              onPress={() => void Linking.openURL(url).catch(showError)}
            />
          </GroupItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  header: { gap: space.md },
});
