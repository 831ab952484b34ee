import { countDaysBetween } from '@domain/calendar';
import type { LocalDate } from '@domain/records';

/** `today`, `tomorrow` or `in 3 days`. A null or past `dueOn` is due today. */
export const formatDueDate = (
  dueOn: LocalDate | null,
  today: LocalDate,
): string => {
  const dayCount = countDaysBetween(today, dueOn ?? today);
  if (dayCount <= 0) {
    return 'today';
  }
  return dayCount === 1 ? 'tomorrow' : `in ${dayCount} days`;
};
