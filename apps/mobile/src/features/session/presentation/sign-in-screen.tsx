import { credentialsSchema } from '@cwg/contracts';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import {
  Action,
  Card,
  ThemedText,
  Field,
  GarmentGlyph,
  Hint,
  Notice,
  Page,
  FieldError,
  Row,
  useTask,
} from '@/components/ui';
import { PlatformSignIn } from '@/features/connections/presentation/platform-sign-in';
import { strings } from '@/localization/strings';
import { signIn, useSession } from '../application/session';

const words = strings.signIn;
const SHOWCASE = ['jacket', 'jersey', 'tights', 'full-gloves', 'cap'] as const;

export function SignInScreen(): ReactNode {
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [tried, setTried] = useState(false);
  const passwordInput = useRef<TextInput>(null);
  const task = useTask(signIn);
  const ending = useSession((session) => session.ending);

  const form = credentialsSchema.safeParse({ email, password });
  const problems = tried ? form.error?.flatten().fieldErrors : undefined;
  const submit = (): void => {
    setTried(true);
    if (form.success) void task.run(form.data);
  };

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
      <Field
        label={words.email}
        value={email}
        onChangeText={setEmail}
        problem={problems?.email?.[0]}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        enterKeyHint="next"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <Field
        ref={passwordInput}
        label={words.password}
        value={password}
        onChangeText={setPassword}
        problem={problems?.password?.[0]}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <FieldError>{task.failure?.message}</FieldError>
      <Action label={words.submit} busy={task.busy} onPress={submit} />
      <Hint>{words.hint}</Hint>
      <PlatformSignIn />
    </Page>
  );
}
