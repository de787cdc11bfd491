import type { ComponentType } from 'react';

export interface DatePickerProps {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  earliest?: Date;
  latest?: Date;
  onChange: (value: Date) => void;
}

/** A compact control that shows its value and opens the platform's own picker. */
export type DatePicker = ComponentType<DatePickerProps>;
