import sumBy from 'lodash/sumBy';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useRecordedVoices } from '../../hooks/troupes/useCastBoard';
import { useShareScript } from '../../hooks/troupes/useShareScript';
import { useTroupeScripts } from '../../hooks/troupes/useTroupeScripts';
import { useToast } from '../../hooks/useToast';
import type { Script } from '../../types/script';
import type { Troupe } from '../../types/troupe';
import { formatCount } from '../../constants/format';
import { Chip, Row, RowGroup, Sheet } from '../ui';

export interface SharedScriptsCallbacks {
  onOpenScript(scriptId: string): void;
  onOpenCastBoard(scriptId: string): void;
  onImport(): void;
}

function SharedScriptRow({
  script,
  onOpenScript,
  onOpenCastBoard,
}: { script: Script } & Omit<
  SharedScriptsCallbacks,
  'onImport'
>): ReactElement {
  const voices = useRecordedVoices(script);
  const cueCount = sumBy(voices, 'size');
  return (
    <Row
      icon={FileText}
      title={script.title}
      subtitle={
        cueCount > 0
          ? `${formatCount(cueCount, 'cue')} recorded by ${formatCount(voices.length, 'person', 'people')}`
          : 'No cues recorded yet'
      }
      onPress={() => onOpenScript(script.id)}
      trailing={
        <Chip
          label="Cast"
          accessibilityLabel={`Cast of ${script.title}`}
          onPress={() => onOpenCastBoard(script.id)}
        />
      }
    />
  );
}

export function SharedScripts({
  troupe,
  onImport,
  ...rowCallbacks
}: { troupe: Troupe } & SharedScriptsCallbacks): ReactElement {
  const sharedScripts = useTroupeScripts(troupe.id);
  const privateScripts = useTroupeScripts(null);
  const shareScript = useShareScript();
  const { showError } = useToast();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <RowGroup title="Shared scripts">
        {sharedScripts.map(script => (
          <SharedScriptRow key={script.id} script={script} {...rowCallbacks} />
        ))}
        <Row
          icon={Plus}
          title="Share a script"
          onPress={() => setIsPicking(true)}
        />
      </RowGroup>
      {isPicking && (
        <Sheet
          title={`Share with ${troupe.name}`}
          isPadded={false}
          onClose={() => setIsPicking(false)}
        >
          <RowGroup>
            {privateScripts.map(script => (
              <Row
                key={script.id}
                icon={FileText}
                title={script.title}
                onPress={() => {
                  setIsPicking(false);
                  shareScript(script, troupe).catch(showError);
                }}
              />
            ))}
            <Row
              icon={FilePlus}
              title="Import a script"
              subtitle="The troupe gets it when you add it"
              hasChevron
              onPress={() => {
                setIsPicking(false);
                onImport();
              }}
            />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
