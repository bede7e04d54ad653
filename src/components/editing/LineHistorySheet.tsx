import { useQuery } from '@tanstack/react-query';
import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useServices';
import { changeLine } from '../../services/editing/lineChanges';
import { fetchLineRevisions } from '../../services/editing/lineRevisions';
import { getUserMessage } from '../../types/errors';
import { SpeechText } from '../script/SpeechText';
import {
  AppText,
  Banner,
  Chip,
  ChipGroup,
  LoadingView,
  OfflineBanner,
  Sheet,
} from '../ui';
import type { LineEditSheetProps } from './LineEditSheetProps';

export function LineHistorySheet({
  content,
  line,
  editor,
  onClose,
}: LineEditSheetProps): ReactElement {
  const session = useSession();
  const revisions = useQuery({
    queryKey: ['lineRevisions', content.script.id, line.id, line.version],
    queryFn: () => fetchLineRevisions(session, content.script, line.id),
  });
  const restoration = useAction(async (text: string) => {
    await editor.apply('Line restored', [changeLine(line, { text })]);
    onClose();
  });
  const error = restoration.error ?? revisions.error;
  return (
    <Sheet title="Earlier versions" onClose={onClose}>
      <OfflineBanner message="Earlier versions appear when you're back online." />
      {error && <Banner tone="danger" message={getUserMessage(error)} />}
      {revisions.isLoading && (
        <LoadingView label="Looking for earlier versions" />
      )}
      {revisions.data?.length === 0 && (
        <AppText tone="quiet">
          The words of this line have never changed.
        </AppText>
      )}
      {revisions.data?.map(({ id, text, createdAt }) => (
        <View key={id}>
          <AppText variant="caption" tone="quiet">
            Replaced {formatDistanceToNow(createdAt)} ago
          </AppText>
          <SpeechText text={text} selectable />
          <ChipGroup>
            <Chip
              label="Use this version"
              isDisabled={text === line.text}
              onPress={() => restoration.run(text)}
            />
          </ChipGroup>
        </View>
      ))}
    </Sheet>
  );
}
