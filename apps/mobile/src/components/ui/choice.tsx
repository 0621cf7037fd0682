import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET, useColors } from '@/theme/theme';
import { ThemedText } from './themed-text';

interface ChoiceProps<Value extends string> {
  label: string;
  /** Each value and its name, in order. */
  options: Readonly<Record<Value, string>>;
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
  /** The options switch what the page shows. */
  tabs?: boolean;
  /** How many options share a line, where they do not all fit on one. */
  perLine?: number;
}

export function Choice<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  const { label, options, value, onChange, tabs, perLine } = props;
  const colors = useColors();
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.well }]}
    >
      {(Object.keys(options) as Value[]).map((option) => {
        const chosen = option === value;
        return (
          <Pressable
            key={option}
            role={tabs ? 'tab' : 'radio'}
            {...(tabs ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
            onPress={() => onChange(option)}
            style={({ pressed }) => [
              styles.option,
              perLine !== undefined && { minWidth: `${100 / perLine}%` },
              chosen
                ? { backgroundColor: colors.action }
                : pressed && { backgroundColor: colors.line },
            ]}
          >
            <ThemedText kind="smallStrong" tone={chosen ? 'onAction' : 'text'}>
              {options[option]}
            </ThemedText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.control + 2, padding: 2 },
  option: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
});
