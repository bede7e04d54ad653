import type { ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { AppText } from './AppText';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and shows the error if it rejects. */
  onConfirm(): Promise<unknown> | void;
  onClose(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const confirmation = useAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isBusy={confirmation.isPending}
            onPress={confirmation.run}
          />
          <Button variant="secondary" label={cancelLabel} onPress={onClose} />
        </>
      }
    >
      <AppText tone="quiet">{message}</AppText>
      <ErrorBanner message={confirmation.errorMessage} />
    </Sheet>
  );
}
