/** Writes a handled `error` to the device log. Players never see its text. */
export const logError = (message: string, error: unknown): void => {
  console.warn(message, error);
};
