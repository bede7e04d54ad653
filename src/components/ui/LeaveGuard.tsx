import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

interface LeaveGuardProps {
  isActive: boolean;
  title: string;
  message: string;
}

/** Asks before the header's button, a swipe or Android's back closes the screen. */
export function LeaveGuard({
  isActive,
  title,
  message,
}: LeaveGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isActive && isFocused, ({ data: { action } }) => {
    // A reset is the flow finishing, not the user abandoning it.
    if (action.type === 'RESET') {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  return (
    blockedAction && (
      <ConfirmSheet
        title={title}
        message={message}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
