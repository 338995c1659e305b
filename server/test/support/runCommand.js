import { execFile } from 'node:child_process';
import path from 'node:path';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../..');

/** Runs a server command as a process; resolves to `{ exitCode, stdout, stderr }`. */
export function runCommand(
  { databaseUrl },
  commandArguments,
  environment = {},
) {
  return new Promise(resolve => {
    execFile(
      process.execPath,
      ['--import', './registerBabel.js', 'src/cli.js', ...commandArguments],
      {
        cwd: SERVER_DIRECTORY,
        env: { ...process.env, DATABASE_URL: databaseUrl, ...environment },
      },
      (error, stdout, stderr) =>
        resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}
