import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../constants/format';
import { useRefusedOperations } from '../../hooks/useOutbox';
import { useSession } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { AppText, Banner, Chip, ChipGroup, Sheet } from '../ui';

/** Lists the changes that the server refused, until the user retries or discards each. */
export function RefusedChanges(): ReactElement | null {
  const { outbox } = useSession();
  const { showError } = useToast();
  const operations = useRefusedOperations();
  const [isOpen, setIsOpen] = useState(false);
  if (operations.length === 0) {
    return null;
  }
  return (
    <>
      <Banner
        message={`${formatCount(operations.length, 'change')} couldn't be saved to your account.`}
        action={{ label: 'Review', onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <Sheet
          title="Changes that weren't saved"
          onClose={() => setIsOpen(false)}
        >
          {operations.map(operation => (
            <View key={operation.sequence}>
              <AppText selectable>{operation.summary}</AppText>
              <AppText variant="caption" tone="warning">
                {operation.refusal}
              </AppText>
              <ChipGroup>
                <Chip
                  label="Try again"
                  onPress={() =>
                    void outbox.resubmit(operation).catch(showError)
                  }
                />
                <Chip
                  label="Discard"
                  onPress={() => void outbox.remove(operation).catch(showError)}
                />
              </ChipGroup>
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
}
