import type { ComparedReed } from '@domain/comparison';
import { countCodePoints } from '@domain/text';

// Widths are in dp.
export const FIGURE_LABEL_WIDTH = 64;
/** The screen's margins, and the card's border and padding. */
const TABLE_INSET = 66;
const MIN_COLUMN_WIDTH = 56;
const AVERAGE_CHARACTER_WIDTH = 8;
/** Two lines, less the space that wrapping between words leaves unused. */
const USABLE_LINE_COUNT = 1.6;

export type TableLayoutProps = {
  reeds: ComparedReed[];
  bestReeds: ComparedReed[];
  onPressReed: (reed: ComparedReed) => void;
};

/** Returns `columns` if each of `labels` fits the head of its own column. */
export const selectTableLayout = (
  labels: string[],
  { width, fontScale }: { width: number; fontScale: number },
): 'columns' | 'rows' => {
  const columnWidth =
    ((width - TABLE_INSET) / fontScale - FIGURE_LABEL_WIDTH) / labels.length;
  const maxLabelLength =
    (USABLE_LINE_COUNT * columnWidth) / AVERAGE_CHARACTER_WIDTH;
  return columnWidth >= MIN_COLUMN_WIDTH &&
    labels.every(label => countCodePoints(label) <= maxLabelLength)
    ? 'columns'
    : 'rows';
};
