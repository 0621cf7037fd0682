import { needsReconnect, type Connection } from '@cwg/contracts';
import type { ReactNode } from 'react';
import {
  announce,
  ask,
  Card,
  ThemedText,
  Hint,
  Notice,
  Row,
  Tag,
  TaskAction,
  useTask,
} from '@/components/ui';
import { useFigures } from '@/features/preferences/application/preferences';
import { momentLabel } from '@/localization/dates';
import { strings } from '@/localization/strings';
import { disconnect, type Platform } from '../application/connections';
import { AuthorizeAction } from './authorize-action';
import { problemLine, progressLine } from './sync-line';

const words = strings.connections;

interface ConnectedProps {
  entry: Platform;
  connection: Connection;
}

function Disconnect({ entry: { platform, name }, connection }: ConnectedProps): ReactNode {
  const task = useTask(async () => {
    // What came from a platform that revoked access is gone already.
    const routes =
      connection.status === 'revoked'
        ? 'keep'
        : await ask({
            title: words.question(name),
            detail: words.questionDetail(name),
            answers: [
              { value: 'keep', label: words.keep },
              { value: 'delete', label: words.drop, destructive: true },
            ],
          });
    if (!routes) return;
    await disconnect(platform, routes);
    announce(words.disconnected(name));
  });
  return <TaskAction look="danger" label={words.disconnect(name)} task={task} />;
}

function SyncState({ entry, connection }: ConnectedProps): ReactNode {
  const figures = useFigures();
  const { progress, lastSyncAt } = connection;
  const problem = problemLine(connection, entry.name);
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
  const { platform, name, configured, credit } = entry;
  const status = connection?.status ?? (configured ? 'none' : 'unavailable');
  const broken = connection && needsReconnect(connection);
  return (
    <Card gap="s">
      <Row spread wrap>
        <ThemedText kind="heading" role="heading" aria-level={2}>
          {name}
        </ThemedText>
        <Tag warm={broken}>{words.statuses[status]}</Tag>
      </Row>
      {connection && <SyncState entry={entry} connection={connection} />}
      {!configured && <Hint>{words.unavailable}</Hint>}
      {configured && (broken ?? true) && (
        <AuthorizeAction
          look={broken ? 'main' : 'outline'}
          label={(broken ? words.reconnect : words.connect)(name)}
          platform={platform}
          purpose="connect"
        />
      )}
      {connection && <Disconnect entry={entry} connection={connection} />}
      {connection && credit && <Hint>{credit}</Hint>}
    </Card>
  );
}
