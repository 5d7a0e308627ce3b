import {startHttpServer} from '@bhunadi/server/src/http/httpServer';

test('close finishes a request on a keep-alive connection and then refuses new ones', async () => {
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
  await expect(fetch(server.url)).rejects.toThrow('fetch failed');
});
