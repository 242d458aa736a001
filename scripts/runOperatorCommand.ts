/** Prints a failure as one line. Operator commands belong to the release, so they do not use dev/. */
export function runOperatorCommand(command: () => Promise<void>): void {
  command().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
