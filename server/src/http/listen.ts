import type { FastifyInstance } from 'fastify';

import { UsageError } from '../errors';

const REASONS_BY_ERROR_CODE: Record<string, string> = {
  EADDRINUSE: 'the port is in use. Stop the program that uses it, or choose another port',
  EACCES: 'permission denied. Choose a port above 1023',
  EADDRNOTAVAIL: 'this machine does not have that address. Choose another host',
  ENOTFOUND: 'the host name is unknown. Choose another host',
};

/** `settingNames` tells the operator where the address is set, such as `--port`. */
export async function startListening(
  app: FastifyInstance,
  address: { host: string; port: number },
  settingNames: string
): Promise<void> {
  try {
    await app.listen(address);
  } catch (error) {
    const reason = REASONS_BY_ERROR_CODE[Object(error).code];
    if (!reason) {
      throw error;
    }
    throw new UsageError(
      `Cannot listen on ${address.host}:${address.port}: ${reason} with ${settingNames}.`
    );
  }
}
