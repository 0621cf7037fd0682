import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Action, Copy, Page } from '@/components/ui';
import { strings } from '@/localization/strings';

export function LostScreen(): ReactNode {
  return (
    <Page>
      <Copy>{strings.common.lost}</Copy>
      <Action label={strings.common.goHome} onPress={() => router.dismissTo('/')} />
    </Page>
  );
}
