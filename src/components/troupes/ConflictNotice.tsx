import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScriptEditorBinding } from '../../hooks/editing/useScriptEditor';
import { useConflictNotices } from '../../hooks/troupes/useConflictNotices';
import { space } from '../../theme/tokens';
import type { ScriptContent } from '../../types/script';
import type { Revision } from '../../types/scriptEdits';
import { Banner } from '../ui';
import { ConflictSheet, useConflictTitle } from './ConflictSheet';

interface NoticeBannerProps {
  revision: Revision;
  noticeCount: number;
  onReview(): void;
}

function NoticeBanner({
  revision,
  noticeCount,
  onReview,
}: NoticeBannerProps): ReactElement {
  const title = useConflictTitle(revision);
  return (
    <View style={styles.banner}>
      <Banner
        icon={GitCompareArrows}
        title={title}
        message={
          noticeCount === 1
            ? 'That change crossed with yours. You can put yours back.'
            : `${noticeCount} changes crossed with yours. You can put yours back.`
        }
        action={{ label: 'Compare', onPress: onReview }}
      />
    </View>
  );
}

/** Tells the user that a concurrent edit replaced their text, and offers it back. */
export function ConflictNotice({
  content,
  editor,
}: {
  content: ScriptContent;
  editor: ScriptEditorBinding;
}): ReactElement {
  const notices = useConflictNotices(content.script);
  const [openRevision, setOpenRevision] = useState<Revision | null>(null);
  const [latest] = notices;
  return (
    <>
      {latest && (
        <NoticeBanner
          revision={latest}
          noticeCount={notices.length}
          onReview={() => setOpenRevision(latest)}
        />
      )}
      {openRevision && (
        <ConflictSheet
          content={content}
          editor={editor}
          revision={openRevision}
          notices={notices}
          onClose={() => setOpenRevision(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
