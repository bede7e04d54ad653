import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import {
  AppText,
  Button,
  Card,
  Chip,
  ChipGroup,
  Screen,
  StatusView,
} from '../ui';

interface CrashReportProps {
  errorText: string;
  onClose(): void;
}

export function CrashReport({
  errorText,
  onClose,
}: CrashReportProps): ReactElement {
  const { devices, sessions } = useServices();
  const { showError } = useToast();
  const reopenApp = (): void => {
    sessions.retryFailedTransition();
    onClose();
  };
  return (
    <Screen footer={<Button label="Back to Library" onPress={reopenApp} />}>
      <StatusView
        icon={TriangleAlert}
        tone="warning"
        title="Cuelight hit a problem"
        message="Everything you saved is still on this phone."
      />
      <Card>
        <AppText variant="overline" tone="quiet">
          Details for a bug report
        </AppText>
        <AppText variant="caption" selectable>
          {errorText}
        </AppText>
        <ChipGroup>
          <Chip
            label="Share the details"
            onPress={() =>
              void devices.shareSheet.shareText(errorText).catch(showError)
            }
          />
        </ChipGroup>
      </Card>
    </Screen>
  );
}
