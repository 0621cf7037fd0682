import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { Notice, Page, TaskAction, useTask } from '@/components/ui';
import { queryClient } from '@/infrastructure/query-client';
import { strings } from '@/localization/strings';

/** In place of a screen that failed to draw. Back and the tabs stay around it. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const task = useTask(async () => {
    // The same data would most likely break it again.
    queryClient.removeQueries({ type: 'inactive' });
    await queryClient.refetchQueries({ type: 'active' });
    await retry();
  });
  return (
    <Page title={strings.common.crashedTitle}>
      <Notice warn>{strings.common.crashed}</Notice>
      <TaskAction label={strings.common.retry} task={task} />
    </Page>
  );
}
