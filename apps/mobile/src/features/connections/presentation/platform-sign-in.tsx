import type { ReactNode } from 'react';
import { FailureNotice, Section, useLoaded } from '@/components/ui';
import { strings } from '@/localization/strings';
import { signInPlatforms } from '../application/authorization';
import { AuthorizeAction } from './authorize-action';

export function PlatformSignIn(): ReactNode {
  const { value: platforms, failure, reload } = useLoaded(['platforms'], signInPlatforms);
  if (!platforms?.length && !failure) return null;
  return (
    <Section title={strings.signIn.withPlatform}>
      <FailureNotice failure={failure} onRetry={reload} />
      {platforms?.map(({ platform, name }) => (
        <AuthorizeAction
          key={platform}
          look="outline"
          label={strings.connections.connect(name)}
          platform={platform}
          purpose="sign-in"
        />
      ))}
    </Section>
  );
}
