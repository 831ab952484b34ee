import moment from 'moment';

// `date` and `today` are calendar days as `YYYY-MM-DD`.

const formatWithYear = (date: string, today: string, format: string): string =>
  moment(date).format(
    date.slice(0, 4) === today.slice(0, 4) ? format : `${format} YYYY`,
  );

/** `5 Jan`, or `2 Dec 2026` in another year. */
export const formatDate = (date: string, today: string): string =>
  formatWithYear(date, today, 'D MMM');

/** `Today`, `Yesterday`, `Tue 5 Jan`, or `Wed 2 Dec 2026` in another year. */
export const formatDay = (date: string, today: string): string => {
  if (date === today) {
    return 'Today';
  }
  if (moment.utc(today).diff(moment.utc(date), 'days') === 1) {
    return 'Yesterday';
  }
  return formatWithYear(date, today, 'ddd D MMM');
};

/** `19:30` or `7:30 PM`, as the device's locale writes it. */
export const formatTime = (timestamp: number): string =>
  new Date(timestamp).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });

/** `Tue 5 Jan at 5:41`. Without `at`, a morning time reads as a duration. */
export const formatDateTime = (timestamp: number, today: string): string => {
  const date = moment(timestamp).format('YYYY-MM-DD');
  return `${formatDay(date, today)} at ${formatTime(timestamp)}`;
};
