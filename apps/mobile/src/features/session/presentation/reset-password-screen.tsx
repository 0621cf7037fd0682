import { passwordResetSchema } from '@cwg/contracts';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Action, Field, FieldError, Page, ThemedText, useForm, useTask } from '@/components/ui';
import { strings } from '@/localization/strings';
import { resetPassword } from '../application/session';
import { EmailField, PasswordField } from './credential-fields';

const words = strings.password;

export function ResetPasswordScreen({ email = '' }: { email?: string }): ReactNode {
  const codeInput = useRef<TextInput>(null);
  const passwordInput = useRef<TextInput>(null);
  const { run, busy, failure } = useTask(resetPassword);
  const { field, submit } = useForm(passwordResetSchema, run, { email, code: '', password: '' });
  const wrongCode = failure?.code === 'invalid' ? failure.message : undefined;

  return (
    <Page>
      <ThemedText tone="quiet">{words.resetDetail}</ThemedText>
      <EmailField {...field('email')} onSubmitEditing={() => codeInput.current?.focus()} />
      <Field
        {...field('code')}
        problem={field('code').problem ?? wrongCode}
        ref={codeInput}
        label={words.code}
        autoCapitalize="characters"
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        {...field('password')}
        ref={passwordInput}
        label={words.next}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {!wrongCode && <FieldError>{failure?.message}</FieldError>}
      <Action label={words.resetNow} busy={busy} onPress={submit} />
    </Page>
  );
}
