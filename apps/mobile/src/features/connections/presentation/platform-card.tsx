import type { Connection, PlatformList } from '@cwg/contracts';
import { useState, type ReactNode } from 'react';
import {
  Action,
  Card,
  ThemedText,
  Hint,
  Notice,
  FieldError,
  Row,
  Tag,
  useTask,
} from '@/components/ui';
import { useFigures } from '@/features/preferences/application/preferences';
import { momentLabel } from '@/localization/dates';
import { strings } from '@/localization/strings';
import { disconnect } from '../application/connections';
import { AuthorizeAction } from './authorize-action';
import { progressLine } from './sync-line';

const words = strings.connections;

type Platform = PlatformList['platforms'][number];

function Disconnect({ platform, name }: Platform): ReactNode {
  const [asking, setAsking] = useState(false);
  const keep = useTask(() => disconnect(platform, 'keep'));
  const drop = useTask(() => disconnect(platform, 'delete'));
  if (!asking)
    return <Action look="danger" label={words.disconnect(name)} onPress={() => setAsking(true)} />;
  return (
    <>
      <ThemedText role="alert">{words.question(name)}</ThemedText>
      <Action
        look="outline"
        label={words.keep}
        busy={keep.busy}
        disabled={drop.busy}
        onPress={keep.run}
      />
      <Action
        look="danger"
        label={words.drop}
        busy={drop.busy}
        disabled={keep.busy}
        onPress={drop.run}
      />
      <FieldError>{(keep.failure ?? drop.failure)?.message}</FieldError>
      <Action look="text" label={strings.common.cancel} onPress={() => setAsking(false)} />
    </>
  );
}

function SyncState({ connection, name }: { connection: Connection; name: string }): ReactNode {
  const figures = useFigures();
  const { status, progress, problem, lastSyncAt } = connection;
  if (status === 'expired') return <Notice warn>{words.expired(name)}</Notice>;
  if (progress) return <Hint>{progressLine(progress)}</Hint>;
  return (
    <>
      {lastSyncAt && <Hint>{words.lastSync(momentLabel(lastSyncAt, figures))}</Hint>}
      {problem && <Notice warn>{problem}</Notice>}
    </>
  );
}

export function PlatformCard({
  entry,
  connection,
}: {
  entry: Platform;
  connection?: Connection;
}): ReactNode {
  const { platform, name, configured } = entry;
  const status = connection?.status ?? (configured ? 'revoked' : 'unavailable');
  return (
    <Card gap="s">
      <Row spread wrap>
        <ThemedText kind="heading" role="heading" aria-level={2}>
          {name}
        </ThemedText>
        <Tag warm={status === 'expired'}>{words.statuses[status]}</Tag>
      </Row>
      {connection && <SyncState connection={connection} name={name} />}
      {!configured && <Hint>{words.unavailable}</Hint>}
      {configured && status !== 'connected' && (
        <AuthorizeAction
          look={connection ? 'main' : 'outline'}
          label={(connection ? words.reconnect : words.connect)(name)}
          platform={platform}
          purpose="connect"
        />
      )}
      {connection && <Disconnect {...entry} />}
    </Card>
  );
}
