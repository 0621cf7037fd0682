import { useEffect, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { strings } from '@/localization/strings';
import { space, useColors } from '@/theme/theme';
import { Action } from './actions';
import { Card } from './layout';
import type { Question } from './questions';
import { ThemedText } from './themed-text';

// A browser's own dialog has only OK and Cancel.

type OpenQuestion = Question<unknown> & { resolve(answer: unknown): void };

const useOpen = create<{ open: OpenQuestion | null }>(() => ({ open: null }));

function close(answer: unknown): void {
  useOpen.getState().open?.resolve(answer);
  useOpen.setState({ open: null });
}

const cancel = (): void => close(null);

export function ask(question: Question<unknown>): Promise<unknown> {
  cancel();
  return new Promise((resolve) => useOpen.setState({ open: { ...question, resolve } }));
}

export function Questions(): ReactNode {
  const { open } = useOpen();
  const { scrim } = useColors();
  useEffect(() => {
    window.addEventListener('popstate', cancel);
    return () => window.removeEventListener('popstate', cancel);
  }, []);
  if (!open) return null;

  return (
    <Modal transparent aria-label={open.title} onRequestClose={cancel}>
      <ScrollView style={{ backgroundColor: scrim }} contentContainerStyle={styles.centre}>
        <Card style={styles.dialog}>
          <ThemedText kind="heading" role="heading" aria-level={2}>
            {open.title}
          </ThemedText>
          <ThemedText tone="quiet">{open.detail}</ThemedText>
          <Action look="outline" label={strings.common.cancel} onPress={cancel} />
          {open.answers.map(({ value, label, destructive }) => (
            <Action
              key={label}
              look={destructive ? 'danger' : 'main'}
              label={label}
              onPress={() => close(value)}
            />
          ))}
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: { width: '100%', maxWidth: 400 },
});
