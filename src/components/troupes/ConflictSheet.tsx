import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ScriptEditorBinding } from '../../hooks/editing/useScriptEditor';
import { useMemberName } from '../../hooks/troupes/useTroupeMembers';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useServices';
import {
  dismissNotices,
  restoreRevision,
} from '../../services/troupes/conflictNotices';
import type { Revision } from '../../types/scriptEdits';
import type { ScriptContent } from '../../types/script';
import { SpeechText } from '../script/SpeechText';
import { AppText, Button, Card, ErrorBanner, Sheet } from '../ui';

interface ConflictSheetProps {
  content: ScriptContent;
  editor: ScriptEditorBinding;
  revision: Revision;
  /** Every open notice, `revision` included. */
  notices: readonly Revision[];
  onClose(): void;
}

export function useConflictTitle({ reason, editorId }: Revision): string {
  const editorName = useMemberName(editorId);
  const verb = reason === 'cut' ? 'cut' : 'updated';
  return editorId === useSession().userId
    ? `Line ${verb} on your other device`
    : `Line ${verb} by ${editorName}`;
}

export function ConflictSheet({
  content,
  editor,
  revision,
  notices,
  onClose,
}: ConflictSheetProps): ReactElement {
  const session = useSession();
  const title = useConflictTitle(revision);
  const line = content.linesById.get(revision.lineId);
  const dismissal = useAction(async (revisions: readonly Revision[]) => {
    await dismissNotices(session, revisions);
    onClose();
  });
  const restoration = useAction(async () => {
    await editor.apply('Line restored', [
      restoreRevision(session, content.script.id, revision),
    ]);
    dismissal.run([revision]);
  });
  const errorMessage = restoration.errorMessage ?? dismissal.errorMessage;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label="Restore my version"
            isBusy={restoration.isPending}
            onPress={restoration.run}
          />
          <Button
            variant="secondary"
            label={line ? 'Keep it as it is' : 'Leave it cut'}
            onPress={() => dismissal.run([revision])}
          />
          {notices.length > 1 && (
            <Button
              variant="link"
              label={`Keep all ${notices.length} as they are`}
              onPress={() => dismissal.run(notices)}
            />
          )}
        </>
      }
    >
      <View>
        <AppText variant="overline" tone="quiet">
          In the script now
        </AppText>
        {line ? (
          <SpeechText text={line.text} />
        ) : (
          <AppText tone="quiet">This line has been cut.</AppText>
        )}
      </View>
      <Card isHighlighted>
        <AppText variant="overline" tone="accent">
          Your version
        </AppText>
        <SpeechText text={revision.text} selectable />
      </Card>
      <ErrorBanner message={errorMessage} />
    </Sheet>
  );
}
