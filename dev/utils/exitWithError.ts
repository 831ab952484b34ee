/** Prints the message without a stack trace. */
export const exitWithError = (error: Error): never => {
  console.error(error.message);
  process.exit(1);
};
