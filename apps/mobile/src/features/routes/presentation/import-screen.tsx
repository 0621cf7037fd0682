import type { Route } from '@cwg/contracts';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Action, Card, FailureNotice, ThemedText, Page, useTask } from '@/components/ui';
import { strings } from '@/localization/strings';
import {
  chooseFile,
  discardPickedFiles,
  importFile,
  type PickedFile,
} from '../application/importing';
import { SampleRouteAction } from './sample-route-action';

const words = strings.importRoute;

function plan({ id }: Route): void {
  router.replace(`/plan/${id}`);
}

export function ImportScreen(): ReactNode {
  const [file, setFile] = useState<PickedFile>();
  const { run, busy, failure } = useTask(
    async (again?: PickedFile) => {
      setFile(again);
      const chosen = again ?? (await chooseFile());
      setFile(chosen);
      return chosen && importFile(chosen);
    },
    { next: (route) => route && plan(route), late: (route) => route && words.late(route.name) },
  );
  useEffect(() => discardPickedFiles, []);

  return (
    <Page>
      <Card>
        <ThemedText kind="heading">{words.heading}</ThemedText>
        <ThemedText tone="quiet">{words.detail}</ThemedText>
        <Action label={words.choose} busy={busy} onPress={run} />
        {file && <ThemedText kind="smallStrong">{file.name}</ThemedText>}
        <FailureNotice failure={failure} onRetry={() => run(file)} />
      </Card>
      <SampleRouteAction onAdded={plan} />
    </Page>
  );
}
