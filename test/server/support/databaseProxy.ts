import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** Forwards TCP to PostgreSQL. Stopping the proxy looks like PostgreSQL going down. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const sockets = new Set<Socket>();
  const proxy = createServer(socket => {
    sockets.add(socket);
    pipeline(socket, connect(port, host), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = (proxy.address() as AddressInfo).port;

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${proxyPort}` }).href,
    async stopProxy() {
      const closed = once(proxy.close(), 'close');
      sockets.forEach(socket => socket.destroy());
      await closed;
    },
    async restartProxy() {
      await once(proxy.listen(proxyPort, '127.0.0.1'), 'listening');
    },
  };
}
