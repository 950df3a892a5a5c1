import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** `YYYY-MM-DD` for a date, `HH:mm` for a time. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

/** Shows the system's picker while it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
