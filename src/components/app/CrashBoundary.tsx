import { Component, type ReactNode } from 'react';
import { CrashReport } from './CrashReport';
import { StateScope } from './StateScope';

interface CrashBoundaryState {
  errorText: string | null;
}

export class CrashBoundary extends Component<
  { children: ReactNode },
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
        <CrashReport
          errorText={this.state.errorText}
          onClose={() => this.setState({ errorText: null })}
        />
      </StateScope>
    );
  }
}
