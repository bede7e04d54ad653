import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../constants/format';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useServices';
import {
  postComment,
  type CommentTarget,
} from '../../services/troupes/comments';
import { space } from '../../theme/tokens';
import { MAX_COMMENT_LENGTH, commentBodySchema } from '../../types/comment';
import { AppText, Button, ErrorBanner, TextField } from '../ui';

const COUNTER_THRESHOLD = 100;

interface CommentComposerProps {
  target: CommentTarget;
  draft: string;
  onChangeDraft(draft: string): void;
}

export function CommentComposer({
  target,
  draft,
  onChangeDraft,
}: CommentComposerProps): ReactElement {
  const session = useSession();
  const posting = useAction(async () => {
    await postComment(session, target, draft);
    onChangeDraft('');
  });
  const remainingCount = MAX_COMMENT_LENGTH - draft.trim().length;
  return (
    <>
      <ErrorBanner message={posting.errorMessage} />
      <View style={styles.row}>
        <View style={styles.field}>
          <TextField
            label="Your comment"
            multiline
            value={draft}
            onChangeText={onChangeDraft}
            style={styles.input}
          />
        </View>
        <Button
          label="Send"
          isDisabled={!commentBodySchema.safeParse(draft).success}
          onPress={posting.run}
        />
      </View>
      {remainingCount < 0 && (
        <AppText role="alert" variant="caption" tone="danger">
          Shorten it by {formatCount(-remainingCount, 'character')} to send it.
        </AppText>
      )}
      {remainingCount >= 0 && remainingCount <= COUNTER_THRESHOLD && (
        <AppText variant="caption" tone="quiet">
          {formatCount(remainingCount, 'character')} left
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  field: { flex: 1 },
  input: { minHeight: 48, maxHeight: 120 },
});
