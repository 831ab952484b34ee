import moment from 'moment';

import { formatDay } from './formatDate';

/** `Just now`, `12 min ago`, `2 h ago`, then the day after 24 hours. */
export const formatTimeAgo = (timestamp: number, now: number): string => {
  const minuteCount = moment(now).diff(timestamp, 'minutes');
  if (minuteCount < 1) {
    return 'Just now';
  }
  if (minuteCount < 60) {
    return `${minuteCount} min ago`;
  }
  const hourCount = moment(now).diff(timestamp, 'hours');
  if (hourCount < 24) {
    return `${hourCount} h ago`;
  }
  return formatDay(
    moment(timestamp).format(moment.HTML5_FMT.DATE),
    moment(now).format(moment.HTML5_FMT.DATE),
  );
};
