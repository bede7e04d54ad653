import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useDevices } from '../../hooks/useServices';
import { LoadingView, StatusView } from '../ui';

const TIMEOUT_MS = 10000;

interface ServerLoadingViewProps {
  label: string;
  /** Buttons for what works without the server, shown after the timeout. */
  children?: ReactNode;
}

/** A LoadingView for a listener's first snapshot. A listener reports no error while the server is down. */
export function ServerLoadingView({
  label,
  children,
}: ServerLoadingViewProps): ReactElement {
  const { clock } = useDevices();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(
    () => clock.schedule(() => setHasTimedOut(true), TIMEOUT_MS),
    [clock],
  );
  return hasTimedOut ? (
    <StatusView
      icon={CloudOff}
      tone="warning"
      title="Cuelight isn't answering"
      message={`${label} is taking longer than usual. Check your connection. We'll keep trying.`}
    >
      {children}
    </StatusView>
  ) : (
    <LoadingView label={label} />
  );
}
