import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../constants/format';
import { useRefusedOperations } from '../../hooks/useOutbox';
import { useSession } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import {
  CORRUPT_OPERATION_TYPE,
  type Operation,
} from '../../services/sync/operations';
import { AppText, Banner, Chip, ChipGroup, ConfirmSheet, Sheet } from '../ui';

/** Lists the changes that could not be sent, until the user retries or discards each. */
export function RefusedChanges(): ReactElement | null {
  const { outbox } = useSession();
  const { showError } = useToast();
  const operations = useRefusedOperations();
  const [isOpen, setIsOpen] = useState(false);
  const [operationToDiscard, setOperationToDiscard] =
    useState<Operation | null>(null);
  if (operations.length === 0) {
    return null;
  }
  return (
    <>
      <Banner
        message={`${formatCount(operations.length, 'change')} couldn't be saved to your account.`}
        action={{ label: 'Review', onPress: () => setIsOpen(true) }}
      />
      {operationToDiscard && (
        <ConfirmSheet
          title="Discard this change?"
          message="It exists only on this phone. Anything that it added, such as an imported script, is removed for good."
          confirmLabel="Discard"
          onConfirm={() => outbox.remove(operationToDiscard)}
          onClose={() => setOperationToDiscard(null)}
        />
      )}
      {isOpen && !operationToDiscard && (
        <Sheet
          title="Changes that weren't saved"
          onClose={() => setIsOpen(false)}
        >
          {operations.map(operation => (
            <View key={operation.sequence}>
              <AppText selectable>{operation.summary}</AppText>
              <AppText variant="caption" tone="warning">
                {operation.refusal ?? operation.stallReason}
              </AppText>
              <ChipGroup>
                {operation.type !== CORRUPT_OPERATION_TYPE && (
                  <Chip
                    label="Try again"
                    onPress={() =>
                      void outbox.resubmit(operation).catch(showError)
                    }
                  />
                )}
                <Chip
                  label="Discard"
                  onPress={() => setOperationToDiscard(operation)}
                />
              </ChipGroup>
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
}
