import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNotesByLineId } from '../../hooks/notes/useNotes';
import { space } from '../../theme/tokens';
import { AppText } from '../ui';

/** The reading that the actor picked for a line. Renders nothing if there is none. */
export function ChosenAction({
  scriptId,
  lineId,
}: {
  scriptId: string;
  lineId: string;
}): ReactElement | null {
  const action = useNotesByLineId(scriptId).get(lineId)?.action;
  return action ? (
    <AppText variant="captionBold" tone="accent" style={styles.action}>
      Play it: {action}
    </AppText>
  ) : null;
}

const styles = StyleSheet.create({
  action: { marginTop: space.xs },
});
