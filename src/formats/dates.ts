import dayjs from 'dayjs';

/** Formats an ISO 8601 timestamp as a local date, such as "Jan 8, 2027". */
export function formatCalendarDay(timestamp: string): string {
  return dayjs(timestamp).format('MMM D, YYYY');
}
