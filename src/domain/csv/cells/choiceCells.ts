import { INSTRUMENT_LABELS, REED_STATUS_LABELS } from '../../labels';
import { toWordKey } from '../matchKeys';

import type { CellType } from './cellTypes';

type ChoiceCell<T> = Omit<CellType<T>, 'parse'> & {
  parse: (text: string) => T | null;
};

/** Returns the first value whose pattern matches the `toWordKey` of `text`. */
export const findChoice = <T extends string>(
  text: string,
  patterns: Record<T, RegExp>,
): T | null => {
  const key = toWordKey(text);
  const values = Object.keys(patterns) as T[];
  return values.find(value => patterns[value].test(key)) ?? null;
};

const createChoiceCell = <T extends string>(
  labels: Record<T, string>,
  patterns: Record<T, RegExp>,
): ChoiceCell<T> => ({
  parse: text => findChoice(text, patterns),
  format: value => labels[value],
  errorText: `isn’t one of: ${Object.values(labels).join(', ').toLowerCase()}`,
});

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
  active:
    /^(active|inuse|inrotation|playing|good|ready|concert|rehearsal|practice|backup|spare)$/,
  retired:
    /^(retired|dead|discarded|binned|broken|cracked|chipped|wornout|inactive)$/,
});
