import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET, useColors } from '@/theme/theme';
import { TapRow } from './actions';
import { ThemedText } from './themed-text';
import { Icon } from './icon';
import { fill } from './layout';

interface ToggleProps {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}

/** The whole line is the target, which a bare platform switch is too small to be. */
export function SwitchLine({ label, on, onChange }: ToggleProps): ReactNode {
  const { action, edge, card } = useColors();
  return (
    <Pressable
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={({ pressed }) => [styles.line, pressed && styles.pressed]}
    >
      <ThemedText kind="strong" style={fill}>
        {label}
      </ThemedText>
      <View style={[styles.track, { backgroundColor: on ? action : edge }]}>
        <View style={[styles.thumb, { backgroundColor: card }, on && styles.thumbOn]} />
      </View>
    </Pressable>
  );
}

export function CheckRow({
  label,
  on,
  onChange,
  lead,
  tag,
}: ToggleProps & { lead: ReactNode; tag?: ReactNode }): ReactNode {
  const { action, edge, onAction } = useColors();
  const box = on ? { backgroundColor: action, borderColor: action } : { borderColor: edge };
  return (
    <TapRow role="checkbox" aria-checked={on} onPress={() => onChange(!on)}>
      {lead}
      <ThemedText style={fill}>{label}</ThemedText>
      {tag}
      <View style={[styles.box, box]}>
        {on && <Icon name="check" size={18} color={onAction} />}
      </View>
    </TapRow>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.m, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.7 },
  track: { width: 48, padding: 3, borderRadius: 14 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
  thumbOn: { alignSelf: 'flex-end' },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.tag,
  },
});
