import { runCommand } from './command';
import { createBackup, restoreBackup } from './operations/backups';
import { readStorageSettings, SetupError } from './settings';

const ACTIONS = new Map([
  ['create', createBackup],
  ['restore', restoreBackup],
]);

await runCommand(async () => {
  const [actionName = '', backupDirectory] = process.argv.slice(2);
  const action = ACTIONS.get(actionName);
  if (!action || !backupDirectory) {
    throw new SetupError('Usage: npm run backup -- DIRECTORY, or npm run restore -- DIRECTORY');
  }
  // A backup holds every user's data, so only its owner may read it.
  process.umask(0o077);
  await action(readStorageSettings(process.env), backupDirectory);
});
