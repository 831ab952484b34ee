export type RefusalReason =
  | 'tooLarge'
  | 'tooManyRows'
  | 'notUtf8'
  | 'noHeader'
  | 'noRows'
  | 'unbalancedQuote';

/** Rejects a whole file. */
export class FileRefusedError extends Error {
  readonly reason: RefusalReason;
  readonly lineNumber: number | null;

  constructor(reason: RefusalReason, lineNumber: number | null = null) {
    super(`CSV file refused: ${reason}`);
    this.reason = reason;
    this.lineNumber = lineNumber;
  }
}

/** Rejects one row. The player reads `message` beside its line number. */
export class RowError extends Error {}
