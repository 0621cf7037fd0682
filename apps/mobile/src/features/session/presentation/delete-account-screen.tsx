import { useState, type ReactNode } from 'react';
import { Action, Field, Notice, Page, FieldError, useTask } from '@/components/ui';
import { strings } from '@/localization/strings';
import { deleteAccount } from '../application/session';

const words = strings.account;

export function DeleteAccountScreen(): ReactNode {
  const [typed, setTyped] = useState('');
  const task = useTask(deleteAccount);

  return (
    <Page>
      <Notice warn>{words.removeDetail}</Notice>
      <Field
        label={words.confirmLabel}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
      />
      <FieldError>{task.failure?.message}</FieldError>
      <Action
        label={words.removeNow}
        disabled={typed.trim().toUpperCase() !== words.confirmWord}
        busy={task.busy}
        onPress={task.run}
      />
    </Page>
  );
}
