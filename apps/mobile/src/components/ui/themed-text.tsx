import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { textStyles, useColors, type ColorRole } from '@/theme/theme';

const BEFORE_UNIT = /(\d) (?=[°%]|(?:km|mm|mph|mi|min|h|m|ft|in|AM|PM|MB)\b)/g;

interface ThemedTextProps extends TextProps {
  children: string;
  kind?: keyof typeof textStyles;
  tone?: ColorRole;
}

/** All text in the app. A figure never wraps away from its unit. */
export function ThemedText({
  children,
  kind = 'plain',
  tone = 'text',
  style,
  ...rest
}: ThemedTextProps): ReactNode {
  const color = useColors()[tone];
  return (
    <Text style={[textStyles[kind], styles.text, { color }, style]} {...rest}>
      {children.replace(BEFORE_UNIT, '$1\u00a0')}
    </Text>
  );
}

export function Hint({ children }: { children: string }): ReactNode {
  return (
    <ThemedText kind="small" tone="quiet">
      {children}
    </ThemedText>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
