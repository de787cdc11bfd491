import type { DatePickerProps } from '@rackmates/mobile/src/services/datePicker/datePicker';
import { font, palette, radius, space, TOUCH_TARGET } from '@rackmates/mobile/src/theme';
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDatePicker({ label, mode, value, earliest, latest, onChange }: DatePickerProps) {
  const [typing, setTyping] = useState<string | null>(null);
  const text = (date: Date, part = mode) => lightFormat(date, PATTERNS[part]);
  const withPart = (typed: string) =>
    new Date(mode === 'date' ? `${typed}T${text(value, 'time')}` : `${text(value, 'date')}T${typed}`);
  return (
    <input
      type={mode}
      aria-label={label}
      required
      value={typing ?? text(value)}
      min={earliest && text(earliest)}
      max={latest && text(latest)}
      style={look}
      onChange={({ target }) => {
        // Like a phone's picker, it never yields a value outside its bounds.
        setTyping(target.validity.valid ? null : target.value);
        if (target.validity.valid) onChange(withPart(target.value));
      }}
      onBlur={() => setTyping(null)}
    />
  );
}

const look = {
  minHeight: TOUCH_TARGET,
  padding: `0 ${space.md}px`,
  border: 0,
  borderRadius: radius.field,
  background: palette.field,
  color: palette.text,
  colorScheme: 'dark',
  font: `15px ${font.bold}`,
};
