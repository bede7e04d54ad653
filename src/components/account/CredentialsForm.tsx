import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import {
  currentPasswordSchema,
  displayNameSchema,
  emailSchema,
  newPasswordSchema,
} from '../../types/account';
import { Button, ErrorBanner, FormField, PromptSheet } from '../ui';

const signUpSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});
const signInSchema = signUpSchema.extend({
  displayName: z.string(),
  password: currentPasswordSchema,
});

export function CredentialsForm({
  isNewAccount,
}: {
  isNewAccount: boolean;
}): ReactElement {
  const { auth } = useServices();
  const { showToast } = useToast();
  const [isResettingPassword, setIsResettingPassword] = useState(false);
  const { control, handleSubmit, setFocus, getValues, clearErrors } = useForm({
    resolver: zodResolver(isNewAccount ? signUpSchema : signInSchema),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const authentication = useAction(
    ({ displayName, email, password }: z.infer<typeof signUpSchema>) =>
      isNewAccount
        ? auth.signUp(displayName, email, password)
        : auth.signIn(email, password),
  );
  const { reset: resetAuthentication } = authentication;
  // Errors belong to the mode that produced them; the typed values carry over.
  useEffect(() => {
    clearErrors();
    resetAuthentication();
  }, [isNewAccount, clearErrors, resetAuthentication]);
  const submitForm = (): void => void handleSubmit(authentication.run)();

  return (
    <>
      {isNewAccount && (
        <FormField
          control={control}
          name="displayName"
          label="Your name"
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('email')}
        />
      )}
      <FormField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label="Password"
        hint={isNewAccount ? 'At least 8 characters.' : undefined}
        secureTextEntry
        autoCapitalize="none"
        autoComplete={isNewAccount ? 'new-password' : 'current-password'}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner message={authentication.errorMessage} />
      <Button
        label={isNewAccount ? 'Create account' : 'Sign in'}
        isBusy={authentication.isPending}
        onPress={submitForm}
      />
      {!isNewAccount && (
        <Button
          variant="link"
          label="Forgot your password?"
          onPress={() => setIsResettingPassword(true)}
        />
      )}
      {isResettingPassword && (
        <PromptSheet
          title="Reset your password"
          label="Your account's email"
          inputProps={{
            inputMode: 'email',
            autoCapitalize: 'none',
            autoCorrect: false,
          }}
          initialValue={getValues('email')}
          schema={emailSchema}
          submitLabel="Send reset link"
          onSubmit={async email => {
            await auth.sendPasswordReset(email);
            showToast(
              `If ${email} has an account, a reset link is on its way.`,
            );
          }}
          onClose={() => setIsResettingPassword(false)}
        />
      )}
    </>
  );
}
