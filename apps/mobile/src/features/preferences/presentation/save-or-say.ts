import type { PreferencesPatch } from '@cwg/contracts';
import { announce } from '@/components/ui';
import { strings } from '@/localization/strings';
import { changePreferences } from '../application/preferences';

const words = strings.preferences;

export function saveOrSay(patch: PreferencesPatch): void {
  changePreferences(patch, ({ unanswered, message }) =>
    announce((unanswered ? words.maybeNotSaved : words.notSaved)(message)),
  );
}
