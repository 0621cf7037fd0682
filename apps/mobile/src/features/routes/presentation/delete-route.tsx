import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Action, announce, Card, ThemedText, FieldError, useTask } from '@/components/ui';
import { strings } from '@/localization/strings';
import { deleteRoute } from '../application/routes';

const words = strings.plan;

export function DeleteRoute({ id }: { id: string }): ReactNode {
  const [asking, setAsking] = useState(false);
  const task = useTask(async () => {
    await deleteRoute(id);
    announce(words.removed);
    router.back();
  });
  if (!asking) return <Action look="danger" label={words.remove} onPress={() => setAsking(true)} />;
  return (
    <Card>
      <ThemedText role="alert">{words.removeQuestion}</ThemedText>
      <FieldError>{task.failure?.message}</FieldError>
      <Action look="outline" label={strings.common.cancel} onPress={() => setAsking(false)} />
      <Action look="danger" label={words.remove} busy={task.busy} onPress={task.run} />
    </Card>
  );
}
