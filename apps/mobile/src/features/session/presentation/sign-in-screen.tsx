import { credentialsSchema, type Credentials } from '@cwg/contracts';
import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import {
  Action,
  ask,
  Card,
  Column,
  ThemedText,
  GarmentGlyph,
  Hint,
  Notice,
  Page,
  FieldError,
  Row,
  useForm,
  useTask,
} from '@/components/ui';
import { PlatformSignIn } from '@/features/connections/presentation/platform-sign-in';
import { strings } from '@/localization/strings';
import { createAccount, signIn, useSession } from '../application/session';
import { EmailField, PasswordField } from './credential-fields';

const words = strings.signIn;
const SHOWCASE = ['jacket', 'jersey', 'tights', 'full-gloves', 'cap'] as const;

async function offerAccount(credentials: Credentials): Promise<void> {
  const wanted = await ask({
    title: words.create.question,
    detail: words.create.detail(credentials.email),
    answers: [{ value: true, label: words.create.confirm }],
  });
  if (wanted) await createAccount(credentials);
}

export function SignInScreen(): ReactNode {
  const ending = useSession((session) => session.ending);
  const passwordInput = useRef<TextInput>(null);
  const task = useTask(
    async (credentials: Credentials) => ({ credentials, known: await signIn(credentials) }),
    { next: ({ credentials, known }) => known || offerAccount(credentials) },
  );
  const { field, submit } = useForm(credentialsSchema, task.run, { email: '', password: '' });
  const toReset = (): void =>
    router.push({ pathname: '/reset-password', params: { email: field('email').value } });

  return (
    <Page title={strings.appName}>
      {ending && <Notice warn>{words.endings[ending]}</Notice>}
      <Card>
        <Row spread>
          {SHOWCASE.map((garment) => (
            <GarmentGlyph key={garment} garment={garment} size={44} />
          ))}
        </Row>
        <ThemedText kind="heading">{words.title}</ThemedText>
        <ThemedText tone="quiet">{words.pitch}</ThemedText>
      </Card>
      <EmailField {...field('email')} onSubmitEditing={() => passwordInput.current?.focus()} />
      <PasswordField
        {...field('password')}
        ref={passwordInput}
        label={words.password}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <FieldError>{task.failure?.message}</FieldError>
      <Column>
        <Action label={words.submit} busy={task.busy} onPress={submit} />
        <Hint>{words.hint}</Hint>
        <Action look="text" label={words.forgot} onPress={toReset} />
      </Column>
      <PlatformSignIn />
    </Page>
  );
}
