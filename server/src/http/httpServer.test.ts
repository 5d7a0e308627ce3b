import {startHttpServer} from '@bhunadi/server/src/http/httpServer';

test('close finishes a request in flight on a keep-alive connection', async () => {
  let closing;
  const server = await startHttpServer(
    (_request, response) => {
      closing = server.close();
      setImmediate(() => response.end('finished'));
    },
    '127.0.0.1',
    0,
  );

  expect(await (await fetch(server.url)).text()).toBe('finished');
  await closing;
});

test('a closed server refuses connections', async () => {
  const server = await startHttpServer(
    (_request, response) => response.end(),
    '127.0.0.1',
    0,
  );
  await server.close();

  await expect(fetch(server.url)).rejects.toThrow('fetch failed');
});
