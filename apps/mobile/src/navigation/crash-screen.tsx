import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { Action, Notice, Page } from '@/components/ui';
import { strings } from '@/localization/strings';

/** In place of a screen that failed to draw. Back and the tabs stay around it. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Page title={strings.common.crashedTitle}>
      <Notice warn>{strings.common.crashed}</Notice>
      <Action label={strings.common.retry} onPress={retry} />
    </Page>
  );
}
