/** A reason not to start that the person at the terminal can put right. */
export class StartupError extends Error {}

/** Runs an entry point, and reports a StartupError as one line. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof StartupError)) {
      throw error;
    }
    console.error(error.message);
    process.exit(1);
  }
}
