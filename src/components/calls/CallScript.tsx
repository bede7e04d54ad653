import FileText from 'lucide-react-native/icons/file-text';
import Library from 'lucide-react-native/icons/library';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CallPosition } from '../../types/call';
import type { Script } from '../../types/script';
import { space } from '../../theme/tokens';
import { AppText, IconButton, Row, RowGroup, Sheet } from '../ui';
import { CallScene } from './CallScene';

interface CallScriptProps {
  scripts: readonly Script[];
  position: CallPosition | null;
  onMove(scriptId: string, lineId: string | null): void;
}

/** The troupe's script that the call is on: its first until someone chooses another. */
export function CallScript({
  scripts,
  position,
  onMove,
}: CallScriptProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const script =
    scripts.find(({ id }) => id === position?.scriptId) ?? scripts[0];
  if (!script) {
    return (
      <AppText tone="quiet" isCentered style={styles.empty}>
        This troupe has no script yet. When someone shares one, it appears here.
      </AppText>
    );
  }
  return (
    <>
      <CallScene
        key={script.id}
        scriptId={script.id}
        lineId={position?.scriptId === script.id ? position.lineId : null}
        scriptButton={
          scripts.length > 1 && (
            <IconButton
              icon={Library}
              label="Change script"
              onPress={() => setIsPickerOpen(true)}
            />
          )
        }
        onMove={lineId => onMove(script.id, lineId)}
      />
      {isPickerOpen && (
        <Sheet
          title="Script for everyone"
          isPadded={false}
          onClose={() => setIsPickerOpen(false)}
        >
          <RowGroup>
            {scripts.map(({ id, title }) => (
              <Row
                key={id}
                icon={FileText}
                title={title}
                isSelected={id === script.id}
                onPress={() => {
                  setIsPickerOpen(false);
                  if (id !== script.id) {
                    onMove(id, null);
                  }
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { marginVertical: 'auto', padding: space.xxl },
});
