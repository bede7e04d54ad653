import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDisplayName } from '../../hooks/feed/usePeople';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { space } from '../../theme/tokens';
import {
  acceptFollowerCallable,
  removeFollowerCallable,
} from '../../types/people';
import { Chip, ChipGroup, ConfirmSheet } from '../ui';
import { PersonRow } from './PersonRow';

/** Where a row's title starts, after its avatar. */
const TITLE_OFFSET = 64;

interface FollowerRowProps {
  followerId: string;
  isRequest: boolean;
  onOpenProfile(userId: string): void;
}

export function FollowerRow({
  followerId,
  isRequest,
  onOpenProfile,
}: FollowerRowProps): ReactElement {
  const { backend } = useSession();
  const { showToast, showError } = useToast();
  const name = useDisplayName(followerId);
  const [isConfirming, setIsConfirming] = useState(false);
  const acceptance = useAction(() =>
    backend
      .call(acceptFollowerCallable, { followerId })
      .then(() => showToast(`${name} is now a contact.`), showError),
  );

  const removalLabel = isRequest ? 'Decline' : 'Remove';
  const removalChip = (
    <Chip
      label={removalLabel}
      accessibilityLabel={`${removalLabel} ${name}`}
      onPress={() => setIsConfirming(true)}
    />
  );
  return (
    <>
      <PersonRow
        userId={followerId}
        trailing={!isRequest && removalChip}
        onOpenProfile={onOpenProfile}
      />
      {isRequest && (
        <View style={styles.answers}>
          <ChipGroup>
            <Chip
              label="Accept"
              accessibilityLabel={`Accept ${name}`}
              isAccented
              isDisabled={acceptance.isPending}
              onPress={acceptance.run}
            />
            {removalChip}
          </ChipGroup>
        </View>
      )}
      {isConfirming && (
        <ConfirmSheet
          title={`${removalLabel} ${name}?`}
          message="They stop following you, and can't see what you share with contacts. They aren't told, and they can ask again."
          confirmLabel={removalLabel}
          onConfirm={() => backend.call(removeFollowerCallable, { followerId })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  answers: {
    paddingLeft: TITLE_OFFSET,
    paddingBottom: space.sm,
    marginTop: -space.sm,
  },
});
