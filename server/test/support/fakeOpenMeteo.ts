import express from 'express';

import {startHttpServer} from '@bhunadi/server/src/http/httpServer';
import {DAY_MS, HOUR_MS} from '@bhunadi/server/src/time';

/** Synthetic constant values in the shape of an Open-Meteo response. */
export const createSyntheticResponse = query => {
  const startMs = Date.parse(query.start_date);
  const hourCount = (Date.parse(query.end_date) + DAY_MS - startMs) / HOUR_MS;
  const time = Array.from({length: hourCount}, (_, index) =>
    new Date(startMs + index * HOUR_MS).toISOString().slice(0, 16),
  );
  return {
    utc_offset_seconds: 0,
    hourly: {
      time,
      temperature_2m: time.map(() => 25),
      relative_humidity_2m: time.map(() => 70),
      precipitation: time.map(() => 0.1),
      et0_fao_evapotranspiration: time.map(() => 0.2),
    },
  };
};

/** Runs an HTTP server on loopback. handleRequest is a Jest mock of its Express handler. */
export const setUpFakeOpenMeteo = () => {
  const openMeteo = {handleRequest: jest.fn()};
  let httpServer;

  beforeAll(async () => {
    const app = express().use((request, response) =>
      openMeteo.handleRequest(request, response),
    );
    httpServer = await startHttpServer(app, '127.0.0.1', 0);
    openMeteo.forecastUrl = `${httpServer.url}/v1/forecast`;
    openMeteo.archiveUrl = `${httpServer.url}/v1/archive`;
  });
  beforeEach(() => {
    openMeteo.handleRequest
      .mockReset()
      .mockImplementation((request, response) =>
        response.json(createSyntheticResponse(request.query)),
      );
  });
  afterAll(() => httpServer.close());
  return openMeteo;
};
