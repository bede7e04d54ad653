import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../constants/format';
import { useReadingChoice } from '../../hooks/analysis/useReadingChoice';
import { space } from '../../theme/tokens';
import type { Reading } from '../../types/analysis';
import type { Line, ScriptContent } from '../../types/script';
import { Button, ErrorBanner, GroupTitle, IconButton, Row } from '../ui';

interface ReadingListProps {
  content: ScriptContent;
  line: Line;
  readings: readonly Reading[];
}

export function ReadingList({
  content,
  line,
  readings,
}: ReadingListProps): ReactElement {
  const choice = useReadingChoice(content, line, readings);
  return (
    <View>
      <GroupTitle>Readings to try</GroupTitle>
      <View style={styles.rows}>
        {choice.keptReadings.map(({ action, hint }) => (
          <Row
            key={action}
            title={action}
            subtitle={hint}
            selectionRole="checkbox"
            isSelected={action === choice.chosenAction}
            onPress={() => choice.toggleReading(action)}
            trailing={
              <IconButton
                icon={Trash}
                label={`Discard “${action}”`}
                tone="quiet"
                onPress={() => choice.discardReading(action)}
              />
            }
          />
        ))}
      </View>
      <ErrorBanner message={choice.errorMessage} />
      {choice.discardedCount > 0 && (
        <Button
          variant="link"
          label={`Bring back ${formatCount(choice.discardedCount, 'reading')}`}
          onPress={choice.restoreReadings}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Rows bring their own padding, which the sheet has already applied.
  rows: { marginHorizontal: -space.lg },
});
