import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LibraryEntry } from '../../hooks/library/useLibrary';
import { space } from '../../theme/tokens';
import { AppText, Button, Card, CueLamp } from '../ui';

export interface FirstStepActions {
  onOpenScript(scriptId: string): void;
  onRehearse(scriptId: string): void;
}

/** Up next for a script that has no progress yet. */
export function FirstStepCard({
  script,
  role,
  onOpenScript,
  onRehearse,
}: LibraryEntry & FirstStepActions): ReactElement {
  const hasRole = role !== undefined && role.lineCount > 0;
  return (
    <Card testID="up-next">
      <CueLamp state="go" label="Up next" variant="overline" />
      <AppText variant="title" numberOfLines={2}>
        {`${hasRole ? 'Rehearse' : 'Read'} ${script.title}`}
      </AppText>
      <AppText variant="caption" tone="quiet">
        {hasRole
          ? `You play ${role.label}. Say your lines aloud, and your partner picks up each cue.`
          : 'Pick a part, and its lines are highlighted for you.'}
      </AppText>
      <Button
        icon={hasRole ? Mic : undefined}
        label={hasRole ? 'Start rehearsing' : 'Open the script'}
        style={styles.action}
        onPress={() => (hasRole ? onRehearse : onOpenScript)(script.id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { marginTop: space.sm },
});
