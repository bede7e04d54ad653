import { useState, type ReactElement } from 'react';
import { LinePreview, type LineSheetProps } from '../script/LinePreview';
import { ShareScriptSheet } from '../troupes/ShareScriptSheet';
import { AppText, Button, Sheet } from '../ui';
import { ThreadSheet } from './ThreadSheet';

/** A line's thread, or an offer to share the script while it is private. */
export function CommentsSheet({
  content,
  role,
  line,
  onClose,
}: LineSheetProps): ReactElement {
  const { script } = content;
  const [isSharing, setIsSharing] = useState(false);
  if (script.troupeId !== null) {
    return (
      <ThreadSheet
        target={{
          troupeId: script.troupeId,
          scriptId: script.id,
          lineId: line.id,
        }}
        onClose={onClose}
      >
        <LinePreview content={content} role={role} line={line} />
      </ThreadSheet>
    );
  }
  if (isSharing) {
    return (
      <ShareScriptSheet script={script} onClose={() => setIsSharing(false)} />
    );
  }
  return (
    <Sheet
      title="Comments"
      onClose={onClose}
      footer={
        <Button
          label="Share with a troupe"
          onPress={() => setIsSharing(true)}
        />
      }
    >
      <AppText tone="quiet">
        Only you can see this script. Share it with a troupe to talk about its
        lines, or add a note to keep a thought to yourself.
      </AppText>
    </Sheet>
  );
}
