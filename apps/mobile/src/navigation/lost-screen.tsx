import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Action, ThemedText, Page } from '@/components/ui';
import { strings } from '@/localization/strings';

export function LostScreen(): ReactNode {
  return (
    <Page>
      <ThemedText>{strings.common.lost}</ThemedText>
      <Action label={strings.common.goHome} onPress={() => router.dismissTo('/')} />
    </Page>
  );
}
