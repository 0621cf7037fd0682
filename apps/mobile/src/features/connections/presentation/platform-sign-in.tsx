import type { ReactNode } from 'react';
import { Section, useLoaded } from '@/components/ui';
import { strings } from '@/localization/strings';
import { signInPlatforms } from '../application/authorization';
import { AuthorizeAction } from './authorize-action';

export function PlatformSignIn(): ReactNode {
  const platforms = useLoaded(signInPlatforms).value;
  if (!platforms?.length) return null;
  return (
    <Section title={strings.signIn.withPlatform}>
      {platforms.map(({ platform, name }) => (
        <AuthorizeAction
          key={platform}
          look="outline"
          label={strings.signIn.platform(name)}
          platform={platform}
          purpose="sign-in"
        />
      ))}
    </Section>
  );
}
