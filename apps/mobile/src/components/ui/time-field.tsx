import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useColors } from '@/theme/theme';
import { Action } from './actions';

export interface TimeFieldProps {
  label: string;
  /** A time of day as HH:mm. */
  value: string;
  /** The same time as the rider reads it. */
  shown: string;
  onChange(value: string): void;
}

export function TimeField({ label, value, shown, onChange }: TimeFieldProps): ReactNode {
  const { accent } = useColors();
  const picker = {
    mode: 'time',
    value: moment(value, 'HH:mm').toDate(),
    onValueChange: (_event: unknown, time: Date) => onChange(moment(time).format('HH:mm')),
  } as const;

  if (Platform.OS === 'android') {
    return (
      <Action look="outline" label={shown} onPress={() => DateTimePickerAndroid.open(picker)} />
    );
  }
  return (
    <DateTimePicker {...picker} display="compact" accentColor={accent} accessibilityLabel={label} />
  );
}
