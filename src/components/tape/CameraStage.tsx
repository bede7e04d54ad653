import { useMemo, useState, type ReactElement } from 'react';
import { Pressable, StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { SelfTape } from '../../hooks/tape/useSelfTape';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import type { LevelVerdict } from '../../rehearsal/tape/soundCheck';
import { AppearanceContext, useAppearance } from '../../theme/appearance';
import { darkPalette } from '../../theme/palettes';
import { space } from '../../theme/tokens';
import { ToastOutlet } from '../ui/ToastOutlet';
import { CameraPreview } from './CameraPreview';
import { Countdown } from './Countdown';
import { MovablePrompter } from './MovablePrompter';
import { TapeHeader } from './TapeHeader';
import { TapeNotice } from './TapeNotice';
import { TapePanel } from './TapePanel';
import { TapeSheets, type TapeSheetName } from './TapeSheets';

interface CameraStageProps {
  tape: SelfTape;
  verdict: LevelVerdict;
  onCheckSound(): void;
  onOpenStorage(): void;
  onBack(): void;
}

/** The camera with its controls over it. It is dark in both themes, so that it casts no light. */
export function CameraStage({
  tape,
  verdict,
  onCheckSound,
  onOpenStorage,
  onBack,
}: CameraStageProps): ReactElement {
  const { state, reader } = tape;
  const { isPortrait } = tape.details;
  const { facing, quality, hasPrompter } = tape.preferences.value;
  const isFocused = useIsScreenFocused();
  const [sheetName, setSheetName] = useState<TapeSheetName | null>(null);
  const { scriptTextScale } = useAppearance();
  const appearance = useMemo(
    () => ({ palette: darkPalette, isDark: true, scriptTextScale }),
    [scriptTextScale],
  );
  const isIdle = state.phase === 'idle';
  const hasLineInProgress = reader.run.phase !== 'ready' && reader.run.step;

  return (
    <AppearanceContext value={appearance}>
      <View style={styles.stage}>
        {isFocused && <StatusBar barStyle="light-content" />}
        {(isFocused || !isIdle) && (
          <CameraPreview
            key={`${facing}/${quality}/${isPortrait}`}
            tape={tape}
          />
        )}
        {hasLineInProgress && (
          <Pressable
            role="button"
            aria-label="Next line"
            onPress={reader.advance}
            style={StyleSheet.absoluteFill}
          />
        )}
        <SafeAreaView style={styles.overlay}>
          {isIdle && (
            <TapeHeader
              tape={tape}
              onOpenSheet={setSheetName}
              onBack={onBack}
            />
          )}
          <View style={[styles.overlay, styles.body]}>
            <View style={[styles.overlay, isPortrait && styles.abovePanel]}>
              {hasPrompter && <MovablePrompter tape={tape} />}
            </View>
            <View style={[styles.controls, !isPortrait && styles.sideColumn]}>
              <View style={[styles.overlay, styles.toast]}>
                {isIdle && <ToastOutlet />}
              </View>
              <TapeNotice
                tape={tape}
                onOpenSheet={setSheetName}
                onOpenStorage={onOpenStorage}
              />
              <TapePanel
                tape={tape}
                verdict={verdict}
                onOpenSheet={setSheetName}
              />
            </View>
          </View>
        </SafeAreaView>
        {state.phase === 'countdown' && (
          <Countdown seconds={state.remainingSeconds} />
        )}
        {isIdle && (
          <TapeSheets
            tape={tape}
            name={sheetName}
            onOpenSheet={setSheetName}
            onCheckSound={onCheckSound}
          />
        )}
      </View>
    </AppearanceContext>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: darkPalette.page },
  overlay: { flex: 1, pointerEvents: 'box-none' },
  body: { margin: space.md, marginTop: space.sm },
  abovePanel: { marginBottom: 124 },
  controls: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: '100%',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  sideColumn: { width: 320 },
  toast: { marginHorizontal: -space.lg, marginBottom: -space.sm },
});
