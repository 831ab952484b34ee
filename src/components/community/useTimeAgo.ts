import { useCurrentTime } from '@hooks/useCurrentTime';
import { formatTimeAgo } from '@utils/formatTimeAgo';

const TICK_INTERVAL_MS = 60_000;

export const useTimeAgo = (isoTimestamp: string): string =>
  formatTimeAgo(Date.parse(isoTimestamp), useCurrentTime(TICK_INTERVAL_MS));
