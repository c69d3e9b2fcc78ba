import { readFileSync } from 'node:fs';
import { Command } from 'commander';
import { packageFile } from '../core/packageFiles';
import { Refusal } from '../core/refusal';
import { OperatorError } from '../core/settings';
import { isDatabaseDown } from '../db/outage';
import { backupCommand, restoreCommand } from './backup';
import { demoCommand } from './demo';
import { editorCommand } from './editor';
import { exportCommand } from './export';
import { importCommand } from './import';
import { SETTINGS_HELP } from './running';
import { serveCommand } from './serve';
import { tuneNode } from './tuneNode';

tuneNode();

const COMMANDS = [
  demoCommand,
  serveCommand,
  importCommand,
  exportCommand,
  editorCommand,
  backupCommand,
  restoreCommand,
];

const { description, version } = JSON.parse(readFileSync(packageFile('package.json'), 'utf8'));

const program = new Command('race-entry').description(description).version(version);
for (const command of COMMANDS) program.addCommand(command.showHelpAfterError());
program.addHelpText('after', SETTINGS_HELP);

/** The message for a fault that the operator can mend. Any other keeps its stack. */
function explain(error: Error): string | undefined {
  if (error instanceof OperatorError || error instanceof Refusal) return error.message;
  if (isDatabaseDown(error) || 'severity' in error) return `PostgreSQL (DATABASE_URL): ${error.message}`;
  return 'syscall' in error ? error.message : undefined;
}

await program.parseAsync().catch((error: Error) => {
  console.error(explain(error) ?? error);
  process.exitCode = 1;
});
