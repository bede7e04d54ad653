import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactElement } from 'react';
import { useTroupeMembers } from '../../hooks/troupes/useTroupeMembers';
import { useSession } from '../../hooks/useServices';
import { readerNameSchema } from '../../types/recording';
import type { Script } from '../../types/script';
import { Avatar, PromptSheet, Row, Sheet } from '../ui';

interface ReaderSheetProps {
  script: Script;
  /** Null for the signed-in user. */
  readerName: string | null;
  onSelect(readerName: string | null): void;
  onClose(): void;
}

export function ReaderSheet({
  script,
  readerName,
  onSelect,
  onClose,
}: ReaderSheetProps): ReactElement {
  const { userId } = useSession();
  const members = useTroupeMembers(script.troupeId);
  const [isNaming, setIsNaming] = useState(false);
  const selectReader = (name: string | null): void => {
    onSelect(name);
    onClose();
  };

  if (isNaming) {
    return (
      <PromptSheet
        title="Who is reading?"
        label="Friend's name"
        schema={readerNameSchema}
        inputProps={{ autoCapitalize: 'words' }}
        onSubmit={onSelect}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="Who is reading?" isPadded={false} onClose={onClose}>
      <Row
        icon={UserRound}
        title="Me"
        isSelected={readerName === null}
        onPress={() => selectReader(null)}
      />
      {members
        .filter(member => member.userId !== userId)
        .map(({ userId: memberId, displayName }) => (
          <Row
            key={memberId}
            leading={<Avatar name={displayName} size={36} />}
            title={displayName}
            isSelected={displayName === readerName}
            onPress={() => selectReader(displayName)}
          />
        ))}
      <Row
        icon={UserRoundPlus}
        title="A friend beside me"
        hasChevron
        onPress={() => setIsNaming(true)}
      />
    </Sheet>
  );
}
