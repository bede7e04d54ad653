import { useState, type ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { useDevices } from '../../hooks/useServices';
import {
  listSplitOffsets,
  splitLine,
} from '../../services/editing/lineChanges';
import { AppText, Button, Chip, ChipGroup, ErrorBanner, Sheet } from '../ui';
import type { LineEditSheetProps } from './LineEditSheetProps';

export function SplitLineSheet({
  content,
  line,
  editor,
  onClose,
}: LineEditSheetProps): ReactElement {
  const { createId } = useDevices();
  const [baseLine] = useState(line);
  const [selectedOffset, setSelectedOffset] = useState(0);
  const offsets = [0, ...listSplitOffsets(baseLine.text)];
  const split = useAction(async () => {
    await editor.apply(
      'Line split',
      splitLine(content, baseLine, selectedOffset, createId()),
    );
    onClose();
  });
  return (
    <Sheet
      title="Split line"
      onClose={onClose}
      footer={
        <>
          <ErrorBanner message={split.errorMessage} />
          <Button
            label="Split here"
            isDisabled={selectedOffset === 0}
            isBusy={split.isPending}
            onPress={split.run}
          />
        </>
      }
    >
      <AppText tone="quiet">Tap the word that starts the second line.</AppText>
      <ChipGroup>
        {offsets.map((offset, index) => (
          <Chip
            key={offset}
            label={baseLine.text.slice(offset, offsets[index + 1]).trim()}
            isAccented={selectedOffset > 0 && offset >= selectedOffset}
            onPress={() => setSelectedOffset(offset)}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
