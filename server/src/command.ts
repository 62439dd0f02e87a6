import { redactError } from './platform/failures';
import { SetupError } from './settings';

/** Runs an entry point's `command`, and exits with code 1 if it fails. A `SetupError` prints without a stack trace. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : redactError(error).stack);
    process.exit(1);
  }
}
