/** Stops `Date.now` at `time`, and leaves timers running. */
export const setClock = (time: string) =>
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(time));
