import { HeaderHeightContext } from 'expo-router/react-navigation';
import { useContext, type ReactElement, type ReactNode } from 'react';
import {
  FlatList,
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { refreshAll } from '@/infrastructure/server-copy';
import { strings } from '@/localization/strings';
import { MAX_CONTENT_WIDTH, space, useColors } from '@/theme/theme';
import { Freshness, type Shown } from './freshness';
import { TaskAction } from './task-action';
import { ThemedText } from './themed-text';
import { Column, fill } from './layout';
import { useTask } from './use-task';

interface PageProps {
  /** For a page with no navigation bar, which then keeps clear of the status bar itself. */
  title?: string;
  /** The server's data on this page, which is then kept fresh, and marked when it is not. */
  shows?: Shown;
  children: ReactNode;
}

function Title({ children }: { children: string }): ReactNode {
  return (
    <ThemedText kind="headline" role="heading" maxFontSizeMultiplier={1.5}>
      {children}
    </ThemedText>
  );
}

function Frame({ title, children }: PageProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useContext(HeaderHeightContext)}
      style={[fill, { backgroundColor: useColors().page, paddingTop: title ? top : 0 }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** `footer` holds the page's main action, and stays in reach while the rest scrolls. */
export function Page({
  title,
  shows,
  children,
  footer,
}: PageProps & { footer?: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { line } = useColors();
  return (
    <Frame title={title}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, styles.page, { paddingBottom: bottom + space.xl }]}
      >
        {title && <Title>{title}</Title>}
        {shows && <Freshness shows={shows} />}
        {children}
      </ScrollView>
      {footer && (
        <View style={[styles.footer, { borderColor: line, paddingBottom: bottom }]}>
          <Column style={styles.content}>{footer}</Column>
        </View>
      )}
    </Frame>
  );
}

interface ListPageProps<Item> extends Required<PageProps> {
  items: readonly Item[];
  renderItem(item: Item, index: number): ReactElement;
  /** In place of refreshing what the page shows. */
  onPull?(): Promise<unknown>;
  /** Shown below the items. `children` go above them. */
  end?: ReactNode;
}

/** A page whose list may be long, so that only the rows near the screen are drawn. */
export function ListPage<Item extends { id: string }>(props: ListPageProps<Item>): ReactNode {
  const { title, shows, children, items, renderItem, onPull, end } = props;
  const refresh = useTask(onPull ?? (() => refreshAll(shows)));
  return (
    <Frame title={title}>
      <FlatList
        data={items}
        renderItem={({ item, index }) => renderItem(item, index)}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, styles.list]}
        refreshControl={<RefreshControl refreshing={refresh.busy} onRefresh={refresh.run} />}
        ListHeaderComponent={
          <Column gap="l">
            <Title>{title}</Title>
            <Freshness shows={shows} />
            {children}
          </Column>
        }
        ListFooterComponent={<Column>{end}</Column>}
      />
    </Frame>
  );
}

export function MoreAction({ load }: { load(): Promise<unknown> }): ReactNode {
  return <TaskAction look="outline" label={strings.common.showMore} task={useTask(load)} />;
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', padding: space.l },
  page: { gap: space.l },
  list: { gap: space.s },
  footer: { borderTopWidth: 1 },
});
