import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Learning } from '../../hooks/learning/useLearning';
import type { Recall } from '../../hooks/learning/useRecall';
import { space } from '../../theme/tokens';
import { HideLevelSlider } from '../practice/HidingControls';
import { Button, Chip, ControlPanel, ErrorBanner, IconButton } from '../ui';

export function RecallPanel({
  learning,
  recall: { view, answer, toggleLine, retry },
}: {
  learning: Learning;
  recall: Recall;
}): ReactElement {
  const { position, line, lineIds, passageIndex } = learning;
  return (
    <View style={styles.footer}>
      <ErrorBanner message={answer.errorMessage} />
      <View style={styles.steps}>
        <IconButton
          icon={ChevronLeft}
          label="Previous line"
          isDisabled={line?.id === lineIds[0] && passageIndex === 0}
          onPress={learning.skipBack}
        />
        {view !== 'studying' && (
          <Chip
            icon={view === 'hidden' ? Eye : EyeOff}
            label={view === 'hidden' ? 'Show line' : 'Hide line'}
            onPress={toggleLine}
          />
        )}
        <IconButton
          icon={ChevronRight}
          label="Next line"
          onPress={learning.skipForward}
        />
      </View>
      <ControlPanel
        status={
          position.method === 'words' ? (
            <View style={styles.action}>
              <HideLevelSlider
                value={position.hideLevel}
                onChange={learning.previewHideLevel}
                onCommit={hideLevel => learning.changeHiding({ hideLevel })}
              />
            </View>
          ) : undefined
        }
      >
        {view === 'studying' ? (
          <Button
            label="Hide it and try again"
            style={styles.action}
            onPress={retry}
          />
        ) : (
          <>
            <Button
              variant="secondary"
              label="Again"
              style={styles.action}
              onPress={() => answer.run('again')}
            />
            <Button
              label="Got it"
              style={styles.action}
              onPress={() => answer.run('gotIt')}
            />
          </>
        )}
      </ControlPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    gap: space.xs,
  },
  steps: { flexDirection: 'row', justifyContent: 'space-between' },
  action: { flex: 1, marginHorizontal: space.xs },
});
