import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps, type TextStyle } from 'react-native';
import { fonts, radius, space, TOUCH_TARGET, useColors } from '@/theme/theme';
import { ThemedText } from './themed-text';
import { Column, fill, Row } from './layout';
import { useSpoken } from './use-spoken';

export function useInputLook(): TextStyle {
  const { card, edge, text } = useColors();
  return {
    minHeight: TOUCH_TARGET + space.xs,
    paddingLeft: space.m,
    paddingRight: space.m,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: edge,
    backgroundColor: card,
    color: text,
    fontFamily: fonts.regular,
    fontSize: 16,
  };
}

export function FieldError({ children }: { children: string | null | undefined }): ReactNode {
  useSpoken(children);
  if (!children) return null;
  return (
    <ThemedText kind="small" tone="danger" role="alert">
      {children}
    </ThemedText>
  );
}

interface FieldProps extends TextInputProps {
  label: string;
  problem?: string;
  grow?: boolean;
  /** A button at the end of the line. */
  beside?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({ label, problem, grow, beside, ...input }: FieldProps): ReactNode {
  const look = useInputLook();
  const { danger } = useColors();
  return (
    <Column gap="xs" style={grow && fill}>
      <ThemedText kind="smallStrong">{label}</ThemedText>
      <Row gap="xs">
        <TextInput
          aria-label={label}
          autoCorrect={false}
          style={[look, fill, { minWidth: 0 }, problem !== undefined && { borderColor: danger }]}
          {...input}
        />
        {beside}
      </Row>
      <FieldError>{problem}</FieldError>
    </Column>
  );
}
