import { sum } from 'd3-array';
import groupBy from 'lodash/groupBy';

import type { SessionPage } from '@database/journalQueries';
import type { LocalDate, Session } from '@domain/records';

type DayItem = {
  type: 'day';
  date: LocalDate;
  /** Null while more sessions of the day may be on the next page. */
  durationSec: number | null;
};

type SessionItem = {
  type: 'session';
  session: Session;
  isFirst: boolean;
  isLast: boolean;
};

export type SessionListItem = DayItem | SessionItem;

export const getItemKey = (item: SessionListItem): string =>
  item.type === 'day' ? item.date : item.session.id;

/** Puts a header before the sessions of each day, and keeps their order. */
export const buildSessionListItems = ({
  sessions,
  hasMore,
}: SessionPage): SessionListItem[] => {
  const days = Object.entries(groupBy(sessions, 'localDate'));

  return days.flatMap(([date, daySessions], dayIndex) => {
    const isPartial = hasMore && dayIndex === days.length - 1;
    const dayItem: DayItem = {
      type: 'day',
      date,
      durationSec: isPartial
        ? null
        : sum(daySessions, session => session.durationSec),
    };
    const sessionItems = daySessions.map((session, index): SessionItem => ({
      type: 'session',
      session,
      isFirst: index === 0,
      isLast: index === daySessions.length - 1,
    }));
    return [dayItem, ...sessionItems];
  });
};
