import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { AppText, Button, Card, Screen, StatusView } from '../ui';
import { StateScope } from './StateScope';

interface CrashBoundaryState {
  errorText: string | null;
}

export class CrashBoundary extends Component<
  { children: ReactNode; onReset(): void },
  CrashBoundaryState
> {
  override state: CrashBoundaryState = { errorText: null };

  static getDerivedStateFromError(error: unknown): CrashBoundaryState {
    return { errorText: String(error) };
  }

  override render(): ReactNode {
    if (this.state.errorText === null) {
      return this.props.children;
    }
    return (
      <StateScope>
        <Screen
          footer={
            <Button
              label="Back to Library"
              onPress={() => {
                this.props.onReset();
                this.setState({ errorText: null });
              }}
            />
          }
        >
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
              {this.state.errorText}
            </AppText>
          </Card>
        </Screen>
      </StateScope>
    );
  }
}
