import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactElement } from 'react';
import { useProfile } from '../../hooks/useAccount';
import { useSession } from '../../hooks/useServices';
import { readerNameSchema } from '../../types/recording';
import type { Script } from '../../types/script';
import { Avatar, PromptSheet, Row, Sheet } from '../ui';

interface ReaderChoice {
  /** Null for the signed-in user. */
  readerName: string | null;
  onSelect(readerName: string | null): void;
}

function MemberRow({
  memberId,
  readerName,
  onSelect,
}: ReaderChoice & { memberId: string }): ReactElement | null {
  const name = useProfile(memberId)?.displayName;
  return name === undefined ? null : (
    <Row
      leading={<Avatar name={name} size={36} />}
      title={name}
      isSelected={name === readerName}
      onPress={() => onSelect(name)}
    />
  );
}

export function ReaderSheet({
  script,
  readerName,
  onSelect,
  onClose,
}: ReaderChoice & { script: Script; onClose(): void }): ReactElement {
  const { userId } = useSession();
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
      {[script.ownerId, ...script.memberIds]
        .filter(memberId => memberId !== userId)
        .map(memberId => (
          <MemberRow
            key={memberId}
            memberId={memberId}
            readerName={readerName}
            onSelect={selectReader}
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
