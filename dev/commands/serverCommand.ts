import { parseDateArgument } from '@rugiada/server/cli/options';
import { loadEnvironment } from '@rugiada/server/config';
import { startListening } from '@rugiada/server/http/listen';
import { Command, Option } from 'commander';
import Fastify from 'fastify';
import pretty from 'pino-pretty';

import { prepareDevDatabase } from '../server/devDatabase';
import { type DevServer, startDevServer } from '../server/devServer';

import { createPortOption } from './portOption';

/** A phone on the same network has to reach the server. */
const ALL_INTERFACES_HOST = '0.0.0.0';

export interface ServerCommandOptions {
  port: number;
  date?: string;
  live?: boolean;
}

export function createServerCommand(scriptName: string): Command {
  return new Command(`npm run ${scriptName} --`)
    .addOption(createPortOption())
    .option('--date <YYYY-MM-DD>', 'start the clock at 07:30 on this date', parseDateArgument)
    .addOption(new Option('--live', 'use the real weather providers').conflicts('date'));
}

export async function assertPortIsFree(port: number, optionName: string): Promise<void> {
  const probe = Fastify();
  await startListening(probe, { host: ALL_INTERFACES_HOST, port }, optionName);
  await probe.close();
}

export async function runDevServer(options: ServerCommandOptions): Promise<DevServer> {
  // A server that already runs on this port uses a database that the next step could drop.
  await assertPortIsFree(options.port, '--port');
  const server = await startDevServer({
    ...options,
    databaseUrl: await prepareDevDatabase(options),
    host: ALL_INTERFACES_HOST,
    environment: loadEnvironment(),
    logDestination: pretty({ singleLine: true }),
  });
  server.startScheduledJobs();

  console.log(`Server:   ${server.url}/bulletin?lat=41.26&lon=14.60`);
  console.log(`Weather:  ${options.live ? 'live' : 'SIMULATED; add --live for real forecasts'}`);
  console.log(`Date:     ${options.date ?? 'today; add --date YYYY-MM-DD for another'}`);
  return server;
}

/** The listeners stay, because npm repeats the signal that the terminal has already sent. */
export function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
