import {
  ADJUSTMENT_LABELS,
  INSTRUMENT_LABELS,
  REED_STATUS_LABELS,
  RETIRE_REASON_LABELS,
} from '../../labels';
import { toWordKey } from '../matchKeys';

import type { CellType } from './cellTypes';

type ChoiceCell<T> = Omit<CellType<T>, 'parse'> & {
  parse: (text: string) => T | null;
};

/** Parses text as the first value whose pattern matches its `toWordKey`. */
const createChoiceCell = <T extends string>(
  labels: Record<T, string>,
  patterns: Record<T, RegExp>,
): ChoiceCell<T> => {
  const values = Object.keys(patterns) as T[];
  const names = values.map(value => labels[value].toLowerCase());
  return {
    parse: text => {
      const key = toWordKey(text);
      return values.find(value => patterns[value].test(key)) ?? null;
    },
    format: value => labels[value],
    errorText: `isn’t one of: ${names.join(', ')}`,
  };
};

export const instrumentTypeCell = createChoiceCell(INSTRUMENT_LABELS, {
  clarinet: /[ck]larinet/,
  soprano_sax: /soprano/,
  alto_sax: /alto/,
  tenor_sax: /tenor/,
  baritone_sax: /bari/,
  oboe: /oboe/,
  bassoon: /bassoon|fagot/,
  other: /^other$|anglais|englishhorn/,
});

export const statusCell = createChoiceCell(REED_STATUS_LABELS, {
  breaking_in: /^(break(ing)?in|new)$/,
  active: /^(active|inuse|inrotation|playing|good|ready)$/,
  retired: /^(retired|dead|discarded|binned|broken|wornout|inactive)$/,
});

export const retireReasonCell = createChoiceCell(RETIRE_REASON_LABELS, {
  worn_out: /worn|dead/,
  chipped: /chip|crack|split|broke/,
  warped: /warp/,
  never_good: /nevergood|dud/,
  lost: /^lost$/,
});

export const adjustmentTypeCell = createChoiceCell(ADJUSTMENT_LABELS, {
  sanding: /^sand/,
  scraping: /scrap/,
  clipping: /clip|trim/,
  wire: /wire/,
  other: /^other$/,
});
