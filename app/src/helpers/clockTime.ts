// Making a formatter costs more than drawing a bubble. A kept one stays in its time zone, so there
// is one for each offset, for a phone that travels.
const formatters = new Map<number, Intl.DateTimeFormat>();

/** "17:00" or "5:00 PM", as the phone's region writes it. */
export function clockTime(at: string | Date) {
  const date = new Date(at);
  const offset = date.getTimezoneOffset();
  const formatter =
    formatters.get(offset) ??
    new Intl.DateTimeFormat(undefined, {timeStyle: 'short'});
  formatters.set(offset, formatter);
  return formatter.format(date);
}
