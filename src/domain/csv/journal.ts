import type { RecordSet } from '../records';

import type { SheetKind } from './columns';

/** The records that spreadsheets carry. */
export type Journal = Required<
  Pick<RecordSet, SheetKind | 'instruments' | 'mouthpieces'>
>;
