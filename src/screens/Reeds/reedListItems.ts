import type { ReedRecord } from '@domain/records';
import { REED_STATUSES, type Reed, type ReedStatus } from '@domain/reed';

type RowPosition = { isFirst: boolean; isLast: boolean };

export type ReedListItem =
  | { type: 'header'; status: ReedStatus; count: number }
  | { type: 'reed'; reed: Reed; position: RowPosition }
  | { type: 'retiredReed'; reed: ReedRecord; position: RowPosition };

export type ReedGroups = {
  reedsInRotation: Reed[];
  /** Empty while the group is collapsed. */
  retiredReeds: ReedRecord[];
  retiredCount: number;
};

const getPosition = (index: number, rowCount: number): RowPosition => ({
  isFirst: index === 0,
  isLast: index === rowCount - 1,
});

const buildRows = (
  status: ReedStatus,
  { reedsInRotation, retiredReeds }: ReedGroups,
): ReedListItem[] => {
  if (status === 'retired') {
    return retiredReeds.map((reed, index) => ({
      type: 'retiredReed',
      reed,
      position: getPosition(index, retiredReeds.length),
    }));
  }
  const reeds = reedsInRotation.filter(reed => reed.status === status);
  return reeds.map((reed, index) => ({
    type: 'reed',
    reed,
    position: getPosition(index, reeds.length),
  }));
};

/** Returns a header and rows for each group with reeds, or only `statusFilter`. */
export const buildReedListItems = (
  groups: ReedGroups,
  statusFilter: ReedStatus | null,
): ReedListItem[] =>
  (statusFilter ? [statusFilter] : REED_STATUSES).flatMap(status => {
    const rows = buildRows(status, groups);
    const count = status === 'retired' ? groups.retiredCount : rows.length;
    return count === 0 ? [] : [{ type: 'header', status, count }, ...rows];
  });

/** Includes the type: a reed that retires is briefly in both queries' results. */
export const getItemKey = (item: ReedListItem): string =>
  item.type === 'header' ? item.status : `${item.type}:${item.reed.id}`;
