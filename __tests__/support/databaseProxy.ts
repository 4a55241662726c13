import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import pg from 'pg';

/** Starts a loopback proxy to PostgreSQL. Stopping it looks like a crash to its clients. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const clientSockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, clientSocket => {
    clientSockets.add(clientSocket);
    const databaseSocket = connect(target).setNoDelay();
    pipeline(clientSocket, databaseSocket, clientSocket, () => clientSockets.delete(clientSocket));
  });
  let proxyPort = 0;

  async function startListening() {
    await once(server.listen(proxyPort, '127.0.0.1'), 'listening');
    proxyPort = (server.address() as AddressInfo).port;
  }

  function stopListening() {
    clientSockets.forEach(socket => socket.destroy());
    return new Promise(resolve => server.close(resolve));
  }

  await startListening();
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${proxyPort}`;
  proxyUrl.searchParams.delete('host');
  return { databaseUrl: proxyUrl.href, startListening, stopListening };
}
