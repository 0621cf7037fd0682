import { useState, type ComponentProps, type ReactNode } from 'react';
import { Action, Field } from '@/components/ui';
import { strings } from '@/localization/strings';

const words = strings.signIn;

type FieldProps = ComponentProps<typeof Field>;

export function EmailField(props: Omit<FieldProps, 'label'>): ReactNode {
  return (
    <Field
      label={words.email}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      enterKeyHint="next"
      {...props}
    />
  );
}

export function PasswordField(props: FieldProps): ReactNode {
  const [shown, setShown] = useState(false);
  return (
    <Field
      secureTextEntry={!shown}
      autoCapitalize="none"
      beside={
        <Action
          look="text"
          label={shown ? words.hide : words.show}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
