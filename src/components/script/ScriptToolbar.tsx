import EyeOff from 'lucide-react-native/icons/eye-off';
import Headphones from 'lucide-react-native/icons/headphones';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Role } from '../../types/script';
import { AppText, ControlPanel, PanelButton, Touchable } from '../ui';

const MODES = [
  { mode: 'learn', label: 'Learn', icon: EyeOff },
  { mode: 'test', label: 'Test', icon: ListChecks },
  { mode: 'listen', label: 'Listen', icon: Headphones },
  { mode: 'rehearse', label: 'Rehearse', icon: Mic },
  { mode: 'selfTape', label: 'Self-tape', icon: Video },
] as const;

export type PracticeMode = (typeof MODES)[number]['mode'];

interface ScriptToolbarProps {
  role: Role;
  memorizedPercent: number;
  onChooseRole(): void;
  onPractice(mode: PracticeMode): void;
}

export function ScriptToolbar({
  role,
  memorizedPercent,
  onChooseRole,
  onPractice,
}: ScriptToolbarProps): ReactElement {
  return (
    <ControlPanel
      status={
        <>
          <Touchable
            accessibilityHint="Changes your role"
            onPress={onChooseRole}
            style={styles.role}
          >
            <AppText
              variant="captionBold"
              tone={role.label ? 'quiet' : 'accent'}
              numberOfLines={1}
            >
              {role.label ? `Playing ${role.label}` : 'Choose your role'}
            </AppText>
          </Touchable>
          {role.lineCount > 0 && (
            <AppText variant="captionBold" tone="quiet">
              {memorizedPercent}% memorized
            </AppText>
          )}
        </>
      }
    >
      {MODES.map(({ mode, label, icon }) => (
        <PanelButton
          key={mode}
          icon={icon}
          label={label}
          onPress={() => onPractice(mode)}
        />
      ))}
    </ControlPanel>
  );
}

const styles = StyleSheet.create({
  role: { flex: 1, justifyContent: 'center' },
});
