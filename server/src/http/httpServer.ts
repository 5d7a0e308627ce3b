import {once} from 'node:events';
import {createServer, type RequestListener, type Server} from 'node:http';
import {isIPv6, type AddressInfo} from 'node:net';

export type RunningServer = {
  url: string;
  /** Refuses new connections, and resolves when the requests in flight have finished. */
  close: () => Promise<void>;
};

/** Longer than the usual 60 s of a proxy, so that the proxy never reuses a closed connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 50;

const closeServer = async (server: Server): Promise<void> => {
  // server.close leaves a keep-alive connection open if it becomes idle after the call.
  const idleTimer = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const shutdownTimer = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(shutdownTimer);
};

/** A port of 0 selects a free one. */
export const startHttpServer = async (
  listener: RequestListener,
  host: string,
  port: number,
): Promise<RunningServer> => {
  const server = createServer(
    {keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS},
    listener,
  );
  await once(server.listen(port, host), 'listening').catch((cause: Error) => {
    throw new Error(
      `Cannot listen on HOST=${host} PORT=${port}: ${cause.message}`,
      {cause},
    );
  });
  const hostname = isIPv6(host) ? `[${host}]` : host;
  return {
    url: `http://${hostname}:${(server.address() as AddressInfo).port}`,
    close: () => closeServer(server),
  };
};
