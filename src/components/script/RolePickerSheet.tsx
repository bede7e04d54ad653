import xor from 'lodash/xor';
import { useMemo, useState, type ReactElement } from 'react';
import { formatCount } from '../../constants/format';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useServices';
import {
  listCast,
  summarizeRole,
  updateRole,
} from '../../services/scripts/roles';
import { Avatar, Button, ErrorBanner, Row, RowGroup, Sheet } from '../ui';
import type { OpenScript } from './ScriptGate';

interface RolePickerSheetProps extends OpenScript {
  /** Runs after at least one character has been saved as the role. */
  onChosen?(): void;
  onClose(): void;
}

export function RolePickerSheet({
  content,
  role,
  onChosen,
  onClose,
}: RolePickerSheetProps): ReactElement {
  const session = useSession();
  const [characterIds, setCharacterIds] = useState(role.characterIds);
  const cast = useMemo(() => listCast(content), [content]);
  const save = useAction(async () => {
    await updateRole(
      session,
      content.script,
      summarizeRole(content, characterIds),
    );
    onClose();
    if (characterIds.length > 0) {
      onChosen?.();
    }
  });
  return (
    <Sheet
      title="Who do you play?"
      isPadded={false}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner message={save.errorMessage} />
          <Button label="Done" isBusy={save.isPending} onPress={save.run} />
        </>
      }
    >
      <RowGroup>
        {cast.map(({ character: { id, name }, lineCount }) => (
          <Row
            key={id}
            title={name}
            subtitle={formatCount(lineCount, 'line')}
            leading={<Avatar name={name} />}
            selectionRole="checkbox"
            isSelected={characterIds.includes(id)}
            onPress={() => setCharacterIds(xor(characterIds, [id]))}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
