import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, type PressableProps } from 'react-native';
import { radius, space, TOUCH_TARGET, useColors, type ColorRole } from '@/theme/theme';
import { ThemedText } from './themed-text';
import { Icon, type IconName } from './icon';

const LOOKS = {
  main: { fill: 'action', border: 'action', text: 'onAction' },
  outline: { fill: 'card', border: 'edge', text: 'text' },
  text: { text: 'action' },
  danger: { text: 'danger' },
} as const satisfies Record<string, Look>;

interface Look {
  fill?: ColorRole;
  border?: ColorRole;
  text: ColorRole;
}

interface ActionProps {
  label: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  /** Shows a spinner and takes no more presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Shown in place of the label, which is still read out. */
  icon?: IconName;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

export function Action({
  label,
  onPress,
  look = 'main',
  busy,
  disabled,
  icon,
  grow,
}: ActionProps): ReactNode {
  const colors = useColors();
  const { fill, border, text }: Look = LOOKS[look];
  return (
    <Pressable
      role="button"
      aria-label={icon && label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.action,
        icon && styles.square,
        grow && styles.grow,
        {
          backgroundColor: fill && colors[fill],
          borderColor: border ? colors[border] : 'transparent',
          opacity: disabled ? 0.45 : pressed ? 0.7 : 1,
        },
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon ? (
        <Icon name={icon} size={20} color={colors[text]} />
      ) : (
        <ThemedText kind="strong" tone={text} style={styles.label}>
          {label}
        </ThemedText>
      )}
    </Pressable>
  );
}

/** A whole row that can be tapped, for use inside a `RowsCard`. */
export function TapRow({ role = 'button', ...rest }: Omit<PressableProps, 'style'>): ReactNode {
  const { well } = useColors();
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: well }]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  action: {
    minHeight: TOUCH_TARGET + space.xs,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  square: { minHeight: TOUCH_TARGET, width: TOUCH_TARGET, paddingHorizontal: 0 },
  grow: { flexGrow: 1 },
  label: { textAlign: 'center' },
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
});
