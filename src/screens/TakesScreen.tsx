import Film from 'lucide-react-native/icons/film';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { DiscardedTakes } from '../components/takes/DiscardedTakes';
import { ExportButton } from '../components/takes/ExportButton';
import { TakeReview } from '../components/takes/TakeReview';
import { TakesLayout } from '../components/takes/TakesLayout';
import {
  TakesSheet,
  type TakesSheetName,
} from '../components/takes/TakesSheet';
import {
  Button,
  IconButton,
  LoadingView,
  Screen,
  StatusView,
} from '../components/ui';
import { useScriptTakes } from '../hooks/tape/useScriptTakes';
import type { TapeTarget } from '../types/take';

interface TakesScreenProps {
  scriptId: string;
  onRecord(target: TapeTarget): void;
  onPost(takeId: string): void;
  onBack(): void;
}

export function TakesScreen({
  scriptId,
  onRecord,
  onPost,
  onBack,
}: TakesScreenProps): ReactElement {
  const scriptTakes = useScriptTakes(scriptId);
  const { isLoaded, selectedTake, target } = scriptTakes;
  const [sheetName, setSheetName] = useState<TakesSheetName | null>(null);
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const exportButton = selectedTake && (
    <ExportButton
      selectedTake={selectedTake}
      keptCount={scriptTakes.keptTakes.length}
      onExport={() => setSheetName('export')}
    />
  );
  return (
    <Screen
      title="Takes"
      onBack={onBack}
      isScrollable={!selectedTake}
      headerRight={
        target && (
          <IconButton
            icon={Plus}
            label="Record another"
            onPress={() => setSheetName('record')}
          />
        )
      }
      footer={!isLandscape && exportButton}
    >
      {selectedTake && (
        <TakesLayout
          scriptTakes={scriptTakes}
          isLandscape={isLandscape}
          landscapeFooter={exportButton}
        >
          <TakeReview
            key={selectedTake.id}
            take={selectedTake}
            onEditNote={() => setSheetName('note')}
            onPost={() => onPost(selectedTake.id)}
          />
        </TakesLayout>
      )}
      {!selectedTake && !isLoaded && <LoadingView label="Opening your takes" />}
      {!selectedTake && isLoaded && (
        <>
          <StatusView
            icon={Film}
            title="No takes yet"
            message="Film a scene with a reader and a teleprompter. Only you can see your takes."
          >
            {target && (
              <Button label="Record a take" onPress={() => onRecord(target)} />
            )}
          </StatusView>
          <DiscardedTakes takes={scriptTakes.discardedTakes} />
        </>
      )}
      {sheetName && (
        <TakesSheet
          name={sheetName}
          scriptTakes={scriptTakes}
          onRecord={onRecord}
          onClose={() => setSheetName(null)}
        />
      )}
    </Screen>
  );
}
