import {format, isValid, parseISO} from 'date-fns';
import {colors, sizes, typography} from 'src/theme';

import type {DateTimePickerProps} from './DateTimePicker';

const wallClock = (date?: Date | null) =>
  date ? format(date, "yyyy-MM-dd'T'HH:mm") : '';

export function DateTimePicker({
  label,
  value,
  onChange,
  earliest,
}: DateTimePickerProps) {
  return (
    <input
      type="datetime-local"
      aria-label={label}
      value={wallClock(value)}
      min={wallClock(earliest)}
      // Without a maximum, browsers take six digits for the year.
      max="9999-12-31T23:59"
      onChange={event => {
        const date = parseISO(event.target.value);
        onChange(isValid(date) ? date : null);
      }}
      style={inputStyle}
    />
  );
}

const inputStyle = {
  height: sizes.touch,
  padding: 0,
  border: 'none',
  outline: 'none',
  background: colors.transparent,
  color: colors.text,
  fontFamily: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  fontSize: typography.input.fontSize,
};
