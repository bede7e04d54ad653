import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Role } from '../../types/script';
import { AppText, ControlPanel, PanelButton, Touchable } from '../ui';

const MODES = [{ mode: 'rehearse', label: 'Rehearse', icon: Mic }] as const;

export type PracticeMode = (typeof MODES)[number]['mode'];

interface ScriptToolbarProps {
  role: Role;
  onChooseRole(): void;
  onPractice(mode: PracticeMode): void;
}

export function ScriptToolbar({
  role,
  onChooseRole,
  onPractice,
}: ScriptToolbarProps): ReactElement {
  return (
    <ControlPanel
      status={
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
  role: { flexShrink: 1, justifyContent: 'center' },
});
