import { router } from 'expo-router';
import type { ReactNode } from 'react';
import {
  Action,
  Column,
  ConfirmedAction,
  Hint,
  Row,
  RowsCard,
  Section,
  ThemedText,
} from '@/components/ui';
import { me } from '@/features/session/application/me';
import { strings } from '@/localization/strings';
import { space } from '@/theme/theme';
import { removeWayIn, waysIn, type PlatformWayIn } from '../application/ways-in';

const words = strings.waysIn;

interface WayInProps {
  name: string;
  detail: string;
  action: ReactNode;
}

function WayIn({ name, detail, action }: WayInProps): ReactNode {
  return (
    <Row spread wrap style={{ paddingHorizontal: space.l, paddingVertical: space.m }}>
      <Column gap="hair" style={{ flexShrink: 1 }}>
        <ThemedText kind="strong">{name}</ThemedText>
        <Hint>{detail}</Hint>
      </Column>
      {action}
    </Row>
  );
}

function PlatformRow({ way }: { way: PlatformWayIn }): ReactNode {
  const { name, athleteId, connected, removable } = way;
  const remove = (
    <ConfirmedAction
      look="danger"
      label={words.remove(name)}
      question={{
        title: words.question(name),
        detail: (connected ? words.detailConnected : words.detail)(name),
        answers: [{ value: true, label: words.confirm, destructive: true }],
      }}
      work={() => removeWayIn(way)}
      done={words.removed(name)}
    />
  );
  return (
    <WayIn
      name={name}
      detail={(removable ? words.athlete : words.onlyAthlete)(athleteId)}
      action={removable && remove}
    />
  );
}

export function WaysInSection(): ReactNode {
  const email = me.use((rider) => rider?.user.email);
  const platforms = waysIn.use((ways) => ways?.platforms);
  if (!email && !platforms?.length) return null;
  const toChange = (): void => router.push('/change-password');
  return (
    <Section title={words.title}>
      <RowsCard>
        {email && (
          <WayIn
            name={words.password}
            detail={email}
            action={<Action look="outline" label={strings.password.change} onPress={toChange} />}
          />
        )}
        {platforms?.map((way) => (
          <PlatformRow key={`${way.platform} ${way.athleteId}`} way={way} />
        ))}
      </RowsCard>
    </Section>
  );
}
