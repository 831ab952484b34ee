import type { Request } from 'express';
import sortBy from 'lodash/sortBy';
import { z } from 'zod';

import { zLimit } from '@api/generated/zod.gen';

const pageQuerySchema = z.object({
  cursor: z.coerce.number().default(-Infinity),
  limit: z.coerce.number().optional().pipe(zLimit),
});

/** Pages `items` in ascending order of a sort key, which must be unique. */
export const selectPage = <Item>(
  request: Request,
  items: Item[],
  getSortKey: (item: Item) => number,
): { page: Item[]; nextCursor: string | null } => {
  const { cursor, limit } = pageQuerySchema.parse(request.query);
  const remainingItems = sortBy(items, getSortKey).filter(
    item => getSortKey(item) > cursor,
  );
  const hasMore = remainingItems.length > limit;
  return {
    page: remainingItems.slice(0, limit),
    nextCursor: hasMore ? String(getSortKey(remainingItems[limit - 1])) : null,
  };
};
