import { attempt } from 'es-toolkit';
import pg from 'pg';

const DEFAULT_FIX = 'Start PostgreSQL, or set DATABASE_URL to the address of a running server';
const CREDENTIALS_FIX = 'Set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE';

const FIXES_BY_SQLSTATE: Record<string, string> = {
  '3D000': 'Create the database with createdb, or correct its name in DATABASE_URL',
  '28000': CREDENTIALS_FIX,
  '28P01': CREDENTIALS_FIX,
};

/** Describes a failed first connection without the password in `databaseUrl`. */
export function formatConnectionFailure(databaseUrl: string, error: unknown): string {
  const { code = '', message = '' }: Partial<NodeJS.ErrnoException> = Object(error);
  // pg reads the certificate files that the URL names as it parses it.
  const [, client] = attempt(() => new pg.Client(databaseUrl));
  if (!client) {
    return `DATABASE_URL has an invalid parameter: ${message}`;
  }
  const { host, port, database } = client;
  // pg reports a missing password without a code.
  const fix = message.startsWith('SASL') ? CREDENTIALS_FIX : FIXES_BY_SQLSTATE[code];
  return (
    `Cannot connect to PostgreSQL at ${host}:${port}/${database}: ${message || code}\n` +
    `${fix ?? DEFAULT_FIX}, in the environment or in .env.`
  );
}
