import type { ImportedRoute } from '@cwg/contracts';
import { router } from 'expo-router';
import { announce } from '@/components/ui';
import { strings } from '@/localization/strings';

const words = strings.importRoute;

export function planImported({ id, alreadyImported }: ImportedRoute): void {
  if (alreadyImported) announce(words.already);
  router.replace(`/plan/${id}`);
}
