import { execFile } from 'node:child_process';

/** Runs the operator CLI in a child process and resolves with its output and exit code. */
export function runCli(cliArguments, environment = {}, nodeArguments: string[] = []) {
  return new Promise(resolve => {
    execFile(
      process.execPath,
      ['--import', 'tsx', ...nodeArguments, 'server/src/cli/main.ts', ...cliArguments],
      { env: { ...process.env, ...environment }, maxBuffer: 256 * 1024 * 1024 },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr })
    );
  });
}
