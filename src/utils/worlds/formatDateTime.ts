const FORMAT = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
});

/** In the device's time zone, such as "10 Mar 2027, 19:00". */
export function formatDateTime(date: Date): string {
  return FORMAT.format(date);
}
