import { passwordChangeSchema, type PasswordChange } from '@cwg/contracts';
import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Action, announce, FieldError, Page, ThemedText, useForm, useTask } from '@/components/ui';
import { strings } from '@/localization/strings';
import { changePassword } from '../application/session';
import { PasswordField } from './credential-fields';

const words = strings.password;

export function ChangePasswordScreen(): ReactNode {
  const newInput = useRef<TextInput>(null);
  const { run, busy, failure } = useTask(
    (change: PasswordChange) => changePassword(change).then(() => announce(words.changed)),
    { next: () => router.back() },
  );
  const { field, submit } = useForm(passwordChangeSchema, run, {
    currentPassword: '',
    newPassword: '',
  });
  const wrongPassword = failure?.code === 'wrong_password' ? failure.message : undefined;

  return (
    <Page>
      <ThemedText tone="quiet">{words.changeDetail}</ThemedText>
      <PasswordField
        {...field('currentPassword')}
        problem={field('currentPassword').problem ?? wrongPassword}
        label={words.current}
        autoComplete="current-password"
        enterKeyHint="next"
        onSubmitEditing={() => newInput.current?.focus()}
      />
      <PasswordField
        {...field('newPassword')}
        ref={newInput}
        label={words.next}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {!wrongPassword && <FieldError>{failure?.message}</FieldError>}
      <Action label={words.changeNow} busy={busy} onPress={submit} />
    </Page>
  );
}
