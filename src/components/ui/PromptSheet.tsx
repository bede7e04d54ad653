import { useState, type ReactElement, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import type { z } from 'zod';
import { useAction } from '../../hooks/useAction';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface PromptSheetProps {
  title: string;
  label: string;
  hint?: string;
  initialValue?: string;
  schema: z.ZodType<string, string>;
  submitLabel?: string;
  isDestructive?: boolean;
  isMultiline?: boolean;
  inputProps?: TextInputProps;
  /** The sheet closes when this resolves, and keeps the text if it rejects. */
  onSubmit(value: string): Promise<unknown> | void;
  onClose(): void;
  /** Shown above the field. */
  children?: ReactNode;
}

/** Asks for one text value, and asks again before discarding typed text. */
export function PromptSheet({
  title,
  label,
  hint,
  initialValue = '',
  schema,
  submitLabel = 'Save',
  isDestructive = false,
  isMultiline = false,
  inputProps,
  onSubmit,
  onClose,
  children,
}: PromptSheetProps): ReactElement {
  const [value, setValue] = useState(initialValue);
  const [validationMessage, setValidationMessage] = useState<string>();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const submission = useAction(async () => {
    const result = schema.safeParse(value);
    setValidationMessage(result.error?.issues[0]?.message);
    if (result.success) {
      await onSubmit(result.data);
      onClose();
    }
  });

  const footer = isConfirmingDiscard ? (
    <>
      <AppText variant="label" isCentered>
        Discard what you typed?
      </AppText>
      <Button variant="danger" label="Discard" onPress={onClose} />
      <Button
        variant="secondary"
        label="Keep editing"
        onPress={() => setIsConfirmingDiscard(false)}
      />
    </>
  ) : (
    <Button
      variant={isDestructive ? 'danger' : 'primary'}
      label={submitLabel}
      isBusy={submission.isPending}
      onPress={submission.run}
    />
  );

  return (
    <Sheet
      title={title}
      footer={footer}
      onClose={
        value === initialValue ? onClose : () => setIsConfirmingDiscard(true)
      }
    >
      {children}
      <TextField
        autoFocus
        {...inputProps}
        label={label}
        hint={hint}
        value={value}
        multiline={isMultiline}
        errorMessage={validationMessage ?? submission.errorMessage}
        onChangeText={setValue}
        onSubmitEditing={isMultiline ? undefined : () => submission.run()}
      />
    </Sheet>
  );
}
