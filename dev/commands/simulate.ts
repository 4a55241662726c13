import type { Language } from '@rugiada/contract';
import { createArgumentParser, createLanguageOption } from '@rugiada/server/cli/options';
import { exitWithError, UsageError } from '@rugiada/server/errors';
import { Argument, Command } from 'commander';
import { attemptAsync } from 'es-toolkit';
import { z } from 'zod';

import { FAULT_MODES, type FaultMode, SLOW_RESPONSE_DELAY_MS } from '../server/faultInjection';

import { createPortOption } from './portOption';

const FAULT_MESSAGES: Record<FaultMode, string> = {
  fail: 'The server now responds with status 500.',
  slow: `The server now responds after ${SLOW_RESPONSE_DELAY_MS / 1000} s.`,
  normal: 'The server now responds normally.',
};

const parseLevelArgument = createArgumentParser(
  z.coerce.number({ error: 'must be 0, 1, 2 or 3' }).int().min(0).max(3)
);

async function postToDevServer(port: number, path: string, body: object): Promise<void> {
  const [, response] = await attemptAsync(() =>
    fetch(`http://127.0.0.1:${port}${path}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    })
  );
  if (!response?.ok) {
    throw new UsageError(
      `No dev server responds on port ${port}. Start one with \`npm run dev\`, or set --port.`
    );
  }
}

const program = new Command('npm run dev:simulate --').description('Control a running dev server');

program
  .command('frost')
  .description('Send a frost push to the running app')
  .option('--level <0-3>', 'hazard level; the app notifies from 2', parseLevelArgument, 3)
  .addOption(createLanguageOption())
  .addOption(createPortOption())
  .action(async ({ port, level, lang }: { port: number; level: number; lang: Language }) => {
    await postToDevServer(port, '/dev/pushes', { level, lang });
    console.log(`Sent a frost push of level ${level}. The app shows at most one in 24 h.`);
  });

program
  .command('server')
  .description('Make the server fail, respond slowly or work normally')
  .addArgument(new Argument('<mode>').choices(FAULT_MODES))
  .addOption(createPortOption())
  .action(async (mode: FaultMode, { port }: { port: number }) => {
    await postToDevServer(port, '/dev/fault', { mode });
    console.log(FAULT_MESSAGES[mode]);
  });

program.parseAsync().catch(exitWithError);
