import type { Route } from '@cwg/contracts';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Action, Card, ThemedText, Notice, Page, useTask } from '@/components/ui';
import { strings } from '@/localization/strings';
import { importFile, pickFile } from '../application/routes';
import { SampleRouteAction } from './sample-route-action';

const words = strings.importRoute;
/** The file's own faults, which sending it again cannot mend. */
const FINAL = ['invalid', 'too_large'];

function plan({ id }: Route): void {
  router.replace(`/plan/${id}`);
}

export function ImportScreen(): ReactNode {
  const [file, setFile] = useState<DocumentPickerAsset>();
  const { run, busy, failure } = useTask(async (again?: DocumentPickerAsset) => {
    const chosen = again ?? (await pickFile());
    setFile(chosen);
    if (chosen) plan(await importFile(chosen));
  });
  const retry = { label: strings.common.retry, onPress: () => run(file) };

  return (
    <Page>
      <Card>
        <ThemedText kind="heading">{words.heading}</ThemedText>
        <ThemedText tone="quiet">{words.detail}</ThemedText>
        <Action label={words.choose} busy={busy} onPress={run} />
        {file && <ThemedText kind="smallStrong">{file.name}</ThemedText>}
        {failure && (
          <Notice warn action={FINAL.includes(failure.code) ? undefined : retry}>
            {failure.message}
          </Notice>
        )}
      </Card>
      <SampleRouteAction onAdded={plan} />
    </Page>
  );
}
