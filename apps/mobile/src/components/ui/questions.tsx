import type { ReactNode } from 'react';
import { Alert } from 'react-native';
import { strings } from '@/localization/strings';

export interface Question<Answer> {
  title: string;
  detail: string;
  /** One or two: with Cancel, that is all that Android's dialog holds. */
  answers: readonly { value: Answer; label: string; destructive?: boolean }[];
}

/** Asks in the phone's own dialog. Null is Cancel. */
export function ask<const Answer>({
  title,
  detail,
  answers,
}: Question<Answer>): Promise<Answer | null> {
  return new Promise((resolve) => {
    const cancel = (): void => resolve(null);
    Alert.alert(
      title,
      detail,
      [
        { text: strings.common.cancel, style: 'cancel', onPress: cancel },
        ...answers.map(({ value, label, destructive }) => ({
          text: label,
          style: destructive ? ('destructive' as const) : ('default' as const),
          onPress: () => resolve(value),
        })),
      ],
      { cancelable: true, onDismiss: cancel },
    );
  });
}

/** Only a browser needs the app to draw its questions. */
export function Questions(): ReactNode {
  return null;
}
