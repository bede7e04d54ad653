import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Film from 'lucide-react-native/icons/film';
import Plus from 'lucide-react-native/icons/plus';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactElement } from 'react';
import { DiscardedTakes } from '../components/takes/DiscardedTakes';
import { ExportButton } from '../components/takes/ExportButton';
import { TakesLayout } from '../components/takes/TakesLayout';
import {
  Button,
  IconButton,
  LoadingView,
  MenuSheet,
  Screen,
  StatusView,
} from '../components/ui';
import { useScriptTakes } from '../hooks/tape/useScriptTakes';
import type { TapeTarget } from '../types/take';

interface TakesScreenProps {
  scriptId: string;
  onRecord(target: TapeTarget): void;
  onBack(): void;
}

export function TakesScreen({
  scriptId,
  onRecord,
  onBack,
}: TakesScreenProps): ReactElement {
  const scriptTakes = useScriptTakes(scriptId);
  const { isLoaded, selectedTake, target } = scriptTakes;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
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
            onPress={() => setIsMenuOpen(true)}
          />
        )
      }
      footer={
        selectedTake && <ExportButton keptTakes={scriptTakes.keptTakes} />
      }
    >
      {selectedTake && (
        <TakesLayout scriptTakes={scriptTakes} take={selectedTake} />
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
      {isMenuOpen && target && (
        <MenuSheet
          title="Record another"
          items={[
            {
              title: 'Record a take',
              icon: Video,
              onPress: () => onRecord(target),
            },
            {
              title: 'Record a slate',
              subtitle: 'Introduce yourself to casting',
              icon: Clapperboard,
              onPress: () => onRecord({ ...target, isSlate: true }),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
