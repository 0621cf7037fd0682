import type { ImportedRoute } from '@cwg/contracts';
import { useEffect, useState, type ReactNode } from 'react';
import { Action, Card, FailureNotice, ThemedText, Page, useTask } from '@/components/ui';
import { strings } from '@/localization/strings';
import {
  chooseFile,
  discardPickedFiles,
  importFile,
  type PickedFile,
} from '../application/importing';
import { planImported } from './after-import';
import { SampleRouteAction } from './sample-route-action';
import { TrackPicker } from './track-picker';

const words = strings.importRoute;

export function ImportScreen(): ReactNode {
  const [{ file, route }, setProgress] = useState<{ file?: PickedFile; route?: ImportedRoute }>({});
  const { run, busy, failure } = useTask(
    async (again?: PickedFile) => {
      setProgress({ file: again });
      const chosen = again ?? (await chooseFile());
      setProgress({ file: chosen });
      const imported = chosen && (await importFile(chosen));
      setProgress({ file: chosen, route: imported });
      return imported;
    },
    {
      next: (imported) => imported && !imported.choice && planImported(imported),
      late: (imported) => imported && words.late(imported.name),
    },
  );
  useEffect(() => discardPickedFiles, []);

  if (file && route?.choice) {
    return (
      <Page>
        <TrackPicker file={file} first={route} choice={route.choice} />
      </Page>
    );
  }
  return (
    <Page>
      <Card>
        <ThemedText kind="heading">{words.heading}</ThemedText>
        <ThemedText tone="quiet">{words.detail}</ThemedText>
        <Action label={words.choose} busy={busy} onPress={run} />
        {file && <ThemedText kind="smallStrong">{file.name}</ThemedText>}
        <FailureNotice failure={failure} onRetry={() => run(file)} />
      </Card>
      <SampleRouteAction onAdded={planImported} />
    </Page>
  );
}
