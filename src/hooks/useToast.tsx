import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { getUserMessage } from '../types/errors';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;

interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

interface ToastControls {
  showToast(message: string, action?: Toast['action']): void;
  /** Shows the error's user message; pass it to `catch`. */
  showError(error: unknown): void;
  dismissToast(): void;
}

const CurrentToastContext = createContext<Toast | null>(null);
const ToastControlsContext = createContext<ToastControls | null>(null);

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const controls = useMemo<ToastControls>(
    () => ({
      showToast: (message, action) => setToast({ message, action }),
      showError: error => setToast({ message: getUserMessage(error) }),
      dismissToast: () => setToast(null),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      controls.dismissToast,
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, controls]);

  return (
    <ToastControlsContext value={controls}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastControlsContext>
  );
}

export function useToast(): ToastControls {
  const controls = useContext(ToastControlsContext);
  if (!controls) {
    throw new Error('useToast was called outside ToastProvider');
  }
  return controls;
}

export function useCurrentToast(): Toast | null {
  return useContext(CurrentToastContext);
}
