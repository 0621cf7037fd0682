import moment from 'moment';
import type { ReactNode } from 'react';
import { Row, ThemedText, TimeField } from '@/components/ui';
import { useFigures } from '@/features/preferences/application/preferences';
import { TIME_FORMAT } from '@/localization/dates';

interface TimeRowProps {
  label: string;
  value: string;
  onChange(value: string): void;
  /** A button at the end of the line. */
  children: ReactNode;
}

export function TimeRow({ children, ...field }: TimeRowProps): ReactNode {
  // A bare time of day, which reads the same in any zone.
  const shown = useFigures().clockTime(moment(field.value, TIME_FORMAT).toISOString());
  return (
    <Row spread wrap>
      <ThemedText>{field.label}</ThemedText>
      <Row>
        <TimeField {...field} shown={shown} />
        {children}
      </Row>
    </Row>
  );
}
