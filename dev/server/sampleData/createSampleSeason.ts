import {randomUUID} from 'node:crypto';

import type {Analysis} from '@bhunadi/common/src/api/analysisPage';
import type {AnalysisRequest} from '@bhunadi/common/src/api/analysisRequest';
import {getFakeWeatherSummary} from '@bhunadi/dev/server/fakeWeatherClient';
import {getNoise} from '@bhunadi/dev/server/noise';
import {
  SAMPLE_FIELDS,
  type SampleField,
} from '@bhunadi/dev/server/sampleData/sampleFields';
import {simulateMeasurements} from '@bhunadi/dev/server/sampleData/simulateMeasurements';
import {createAnalysisResult} from '@bhunadi/server/src/report/createAnalysisResult';
import {DAY_MS, formatUtcDate, HOUR_MS} from '@bhunadi/server/src/time';

const SEASON_DAYS = 120;
const ANALYSIS_DELAY_MS = 20_000;
const RERUN_DELAY_MS = 120_000;

/** Visits are from 08:30 to 12:30 in India. */
const VISIT_START_UTC_HOUR = 3;
const VISIT_DURATION_HOURS = 4;

const CLIENT_NAMES = [...new Set(SAMPLE_FIELDS.map(field => field.clientName))];

/** The last round of visits reaches one client a day, and the first client today. */
const listCaptureTimes = (
  {name, clientName, readingCount}: SampleField,
  nowMs: number,
): number[] =>
  Array.from({length: readingCount}, (_, index) => {
    const ageDays =
      CLIENT_NAMES.indexOf(clientName) +
      Math.round(SEASON_DAYS * (1 - index / (readingCount - 1)));
    const dayMs = Date.parse(formatUtcDate(nowMs - ageDays * DAY_MS));
    const visitOffsetMs = Math.round(
      VISIT_DURATION_HOURS * HOUR_MS * getNoise(name, index),
    );
    const latestStartMs =
      nowMs - VISIT_DURATION_HOURS * HOUR_MS - RERUN_DELAY_MS;
    return (
      Math.min(dayMs + VISIT_START_UTC_HOUR * HOUR_MS, latestStartMs) +
      visitOffsetMs
    );
  });

const createRequests = (
  sampleField: SampleField,
  nowMs: number,
): AnalysisRequest[] => {
  const {
    labValues,
    readingCount,
    problem,
    notes = [],
    ...properties
  } = sampleField;
  const captureTimes = listCaptureTimes(sampleField, nowMs);
  const createdAt = new Date(captureTimes[0] - HOUR_MS).toISOString();
  const testDate = formatUtcDate(captureTimes[0] - 30 * DAY_MS);
  const field = {
    ...properties,
    id: randomUUID(),
    createdAt,
    updatedAt: createdAt,
    soilTest: labValues ? {...labValues, testDate} : null,
  };
  const firstNoteIndex = readingCount - notes.length;

  return captureTimes.map((captureTimeMs, index) => ({
    requestId: randomUUID(),
    language: 'en',
    field,
    reading: {
      ...simulateMeasurements(sampleField, captureTimeMs, nowMs),
      id: randomUUID(),
      sampleCount: 5,
      capturedAt: new Date(captureTimeMs).toISOString(),
      lat: field.lat,
      lon: field.lon,
      note: notes[index - firstNoteIndex] ?? null,
    },
  }));
};

const analyseRequest = (
  request: AnalysisRequest,
  delayMs: number,
): Analysis => ({
  request,
  result: createAnalysisResult({
    request,
    ...getFakeWeatherSummary(request),
    createdAt: new Date(Date.parse(request.reading.capturedAt) + delayMs),
  }),
});

/** Returns the analyses of the four months before now, oldest first. */
export const createSampleSeason = (now: Date): Analysis[] => {
  const requestsByField = SAMPLE_FIELDS.map(field =>
    createRequests(field, now.getTime()),
  );
  const [vineyardRequests] = requestsByField;
  const marathiRerun: AnalysisRequest = {
    ...vineyardRequests[vineyardRequests.length - 1],
    requestId: randomUUID(),
    language: 'mr',
  };
  return [
    ...requestsByField
      .flat()
      .map(request => analyseRequest(request, ANALYSIS_DELAY_MS)),
    analyseRequest(marathiRerun, RERUN_DELAY_MS),
  ].sort((first, second) =>
    first.result.createdAt.localeCompare(second.result.createdAt),
  );
};
