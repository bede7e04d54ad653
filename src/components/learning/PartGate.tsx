import Drama from 'lucide-react-native/icons/drama';
import { useState, type ReactElement } from 'react';
import { usePart } from '../../hooks/learning/usePart';
import { isOwnLine, type Part } from '../../services/learning/part';
import { RolePickerSheet } from '../script/RolePickerSheet';
import { ScriptGate, type OpenScript } from '../script/ScriptGate';
import { Button, LoadingView, Screen, StatusView } from '../ui';

interface PartGateProps {
  scriptId: string;
  title: string;
  onBack(): void;
  children(part: Part): ReactElement;
}

function PartLoader({
  content,
  role,
  title,
  onBack,
  children,
}: PartGateProps & OpenScript): ReactElement {
  const part = usePart(content, role);
  const [isChoosingRole, setIsChoosingRole] = useState(false);
  const hasLines = content.lines.some(line => isOwnLine(line, role));
  if (part && hasLines) {
    return children(part);
  }
  return (
    <Screen title={title} onBack={onBack}>
      {hasLines ? (
        <LoadingView label="Opening the script" />
      ) : (
        <StatusView
          icon={Drama}
          title="Who do you play?"
          message="Choose a role with lines, and Cuelight will help you learn them."
        >
          <Button
            label="Choose your role"
            onPress={() => setIsChoosingRole(true)}
          />
        </StatusView>
      )}
      {isChoosingRole && (
        <RolePickerSheet
          content={content}
          role={role}
          onClose={() => setIsChoosingRole(false)}
        />
      )}
    </Screen>
  );
}

/** Renders its children once the script, a role with lines and the progress are at hand. */
export function PartGate(props: PartGateProps): ReactElement {
  return (
    <ScriptGate {...props}>
      {script => <PartLoader {...props} {...script} />}
    </ScriptGate>
  );
}
