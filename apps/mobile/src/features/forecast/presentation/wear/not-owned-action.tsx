import type { Garment } from '@cwg/contracts';
import type { ReactNode } from 'react';
import { Action, ThemedText } from '@/components/ui';
import { usePreferences } from '@/features/preferences/application/preferences';
import { saveOrSay } from '@/features/preferences/presentation/save-or-say';
import { strings } from '@/localization/strings';

export function NotOwnedAction({ garment }: { garment: Garment }): ReactNode {
  const { ownedItems } = usePreferences();
  if (!ownedItems.includes(garment)) {
    return <ThemedText kind="small">{strings.wear.nowNotOwned}</ThemedText>;
  }
  const untick = (): void => saveOrSay({ removeItems: [garment] });
  return <Action look="outline" label={strings.wear.notOwned} onPress={untick} />;
}
