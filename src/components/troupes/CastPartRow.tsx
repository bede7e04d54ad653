import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../constants/format';
import type { TroupeMember } from '../../hooks/troupes/useTroupeMembers';
import { useSession } from '../../hooks/useServices';
import type { CastPart } from '../../services/troupes/castBoard';
import { space } from '../../theme/tokens';
import type { Line } from '../../types/script';
import { AppText, ProgressBar, Touchable } from '../ui';

export function getRecordingProgress(
  lines: readonly Line[],
  recordedLineIds: ReadonlySet<string>,
): { fraction: number; label: string } {
  const recordedCount = lines.filter(({ id }) =>
    recordedLineIds.has(id),
  ).length;
  return {
    fraction: recordedCount / lines.length,
    label: `${recordedCount} of ${formatCount(lines.length, 'cue')} recorded`,
  };
}

interface CastPartRowProps {
  part: CastPart;
  members: readonly TroupeMember[];
  recordedLineIds: ReadonlySet<string>;
  onPress(): void;
}

export function CastPartRow({
  part,
  members,
  recordedLineIds,
  onPress,
}: CastPartRowProps): ReactElement {
  const { userId } = useSession();
  const { character, playerIds, doubledCharacters, lines } = part;
  const players =
    members
      .filter(member => playerIds.includes(member.userId))
      .map(member => (member.userId === userId ? 'You' : member.displayName))
      .join(', ') || 'Not cast yet';
  const doubling =
    doubledCharacters.length > 0 &&
    `Doubled with ${doubledCharacters.map(({ name }) => name).join(', ')}`;
  const progress = getRecordingProgress(lines, recordedLineIds);
  return (
    <Touchable
      aria-label={[character.name, players, doubling, progress.label]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View>
        <AppText
          variant="speaker"
          tone={playerIds.includes(userId) ? 'accent' : 'text'}
        >
          {character.name}
        </AppText>
        <AppText
          variant={playerIds.length > 0 ? 'heading' : 'body'}
          tone={playerIds.length > 0 ? 'text' : 'quiet'}
        >
          {players}
        </AppText>
        {doubling && (
          <AppText variant="caption" tone="quiet">
            {doubling}
          </AppText>
        )}
      </View>
      <ProgressBar {...progress} />
      <AppText variant="caption" tone="quiet">
        {progress.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
  },
});
