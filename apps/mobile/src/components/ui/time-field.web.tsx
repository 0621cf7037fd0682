import type { CSSProperties, ReactNode } from 'react';
import { useIsDark } from '@/theme/theme';
import { useInputLook } from './field';
import type { TimeFieldProps } from './time-field';

export function TimeField({ label, value, onChange }: TimeFieldProps): ReactNode {
  const style: CSSProperties = {
    ...(useInputLook() as CSSProperties),
    boxSizing: 'border-box',
    borderStyle: 'solid',
    colorScheme: useIsDark() ? 'dark' : 'light',
  };
  return (
    <input
      type="time"
      aria-label={label}
      // Uncontrolled, since a half-typed time has no value to hold.
      ref={(input) => {
        if (input && input.value !== value) input.value = value;
      }}
      onChange={({ target }) => onChange(target.value)}
      style={style}
    />
  );
}
