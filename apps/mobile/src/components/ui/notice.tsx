import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Failure } from '@/infrastructure/failure';
import { strings } from '@/localization/strings';
import { radius, space, useColors } from '@/theme/theme';
import { Action } from './actions';
import { ThemedText } from './themed-text';
import { Icon } from './icon';
import { Column, fill, Row } from './layout';
import { useSpoken } from './use-spoken';
import { useTask } from './use-task';

interface NoticeProps {
  children: string;
  /** Asks for the rider's attention, and is read out when it appears. */
  warn?: boolean;
  action?: { label: string; onPress(): unknown };
}

function NoticeAction({ label, onPress }: NonNullable<NoticeProps['action']>): ReactNode {
  const task = useTask(async () => onPress());
  return <Action look="outline" label={label} busy={task.busy} onPress={task.run} />;
}

export function Notice({ children, warn, action }: NoticeProps): ReactNode {
  const { accent, accentWell, quiet, well } = useColors();
  useSpoken(warn ? children : null);
  return (
    <Column style={[styles.notice, { backgroundColor: warn ? accentWell : well }]}>
      <Row gap="m">
        <Icon name={warn ? 'caution' : 'info'} size={20} color={warn ? accent : quiet} />
        <ThemedText kind="small" style={fill} role={warn ? 'alert' : undefined}>
          {children}
        </ThemedText>
      </Row>
      {action && <NoticeAction {...action} />}
    </Column>
  );
}

interface FailureProps {
  failure: Failure | null;
  onRetry(): unknown;
}

/** A failure, with a retry where one can help. */
export function FailureNotice({ failure, onRetry }: FailureProps): ReactNode {
  if (!failure) return null;
  const retry = { label: strings.common.retry, onPress: onRetry };
  return (
    <Notice warn action={failure.retryable ? retry : undefined}>
      {failure.message}
    </Notice>
  );
}

export function Spinner(): ReactNode {
  const { quiet } = useColors();
  return (
    <ActivityIndicator
      accessibilityLabel={strings.common.loading}
      color={quiet}
      style={styles.spinner}
    />
  );
}

/** What shows while there is nothing to show: a spinner, or why not. */
export function LoadingOrFailure(props: FailureProps): ReactNode {
  return props.failure ? <FailureNotice {...props} /> : <Spinner />;
}

export function Tag({ children, warm }: { children: string; warm?: boolean }): ReactNode {
  const { accentWell, well } = useColors();
  return (
    <View style={[styles.tag, { backgroundColor: warm ? accentWell : well }]}>
      <ThemedText kind="smallStrong" tone={warm ? 'accent' : 'quiet'}>
        {children}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.m, borderRadius: radius.control },
  spinner: { padding: space.xxl },
  tag: {
    paddingHorizontal: space.s,
    paddingVertical: 1,
    borderRadius: radius.tag,
    maxWidth: '100%',
  },
});
