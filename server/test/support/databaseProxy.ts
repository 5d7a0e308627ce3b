import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {pipeline} from 'node:stream';

import {Client} from 'pg';

/** A loopback TCP proxy to PostgreSQL. stop and start simulate a restart without affecting other clients. */
export const startDatabaseProxy = async databaseUrl => {
  const {host, port} = new Client(databaseUrl);
  const upstream = host.startsWith('/')
    ? {path: `${host}/.s.PGSQL.${port}`}
    : {host, port};
  const sockets = new Set();
  const proxy = createServer(socket => {
    sockets.add(socket);
    pipeline(socket, connect(upstream), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = proxy.address().port;

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${proxyPort}`;
  proxyUrl.searchParams.delete('host');

  return {
    databaseUrl: proxyUrl.href,
    start: () => once(proxy.listen(proxyPort, '127.0.0.1'), 'listening'),
    stop: () => {
      sockets.forEach(socket => socket.destroy());
      return new Promise(resolve => proxy.close(resolve));
    },
  };
};
