import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { textStyles, useColors, type ColorRole } from '@/theme/theme';

const BEFORE_UNIT = /(\d) (?=[°%]|(?:km|mm|mph|mi|min|h|m|ft|in|AM|PM|MB)\b)/g;

interface CopyProps extends TextProps {
  children: string;
  kind?: keyof typeof textStyles;
  tone?: ColorRole;
}

/** All text in the app. A figure never wraps away from its unit. */
export function Copy({
  children,
  kind = 'plain',
  tone = 'text',
  style,
  ...rest
}: CopyProps): ReactNode {
  const color = useColors()[tone];
  return (
    <Text style={[textStyles[kind], styles.copy, { color }, style]} {...rest}>
      {children.replace(BEFORE_UNIT, '$1\u00a0')}
    </Text>
  );
}

export function Hint({ children }: { children: string }): ReactNode {
  return (
    <Copy kind="small" tone="quiet">
      {children}
    </Copy>
  );
}

const styles = StyleSheet.create({ copy: { flexShrink: 1 } });
