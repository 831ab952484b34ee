import { normalizeName } from './reedMake';

export const MIN_BATCH_SIZE = 2;
export const MAX_BATCH_SIZE = 20;
export const DEFAULT_BATCH_SIZE = 10;

const NUMBERED_LABEL = /^(.*?)\s*#(\d{1,6})$/;

const parseNumberedLabel = (
  label: string,
): { batchName: string; number: number } | null => {
  const match = NUMBERED_LABEL.exec(label);
  return match && { batchName: match[1], number: Number(match[2]) };
};

/** Numbering continues after the highest of `existingLabels` with that name. */
export const buildBatchLabels = (
  batchName: string,
  batchSize: number,
  existingLabels: string[],
): string[] => {
  const usedNumbers = existingLabels
    .flatMap(label => parseNumberedLabel(label) ?? [])
    .filter(
      label => normalizeName(label.batchName) === normalizeName(batchName),
    )
    .map(label => label.number);
  const firstNumber = Math.max(0, ...usedNumbers) + 1;
  return Array.from({ length: batchSize }, (_, index) =>
    `${batchName.trim()} #${firstNumber + index}`.trim(),
  );
};

/** `Box B #3` gives the next unused `Box B #n`; an unnumbered label gives ''. */
export const suggestNextLabel = (
  label: string,
  existingLabels: string[],
): string => {
  const parsed = parseNumberedLabel(label);
  return parsed
    ? buildBatchLabels(parsed.batchName, 1, [label, ...existingLabels])[0]
    : '';
};
