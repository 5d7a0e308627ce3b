import haversine from 'haversine';

import {
  getCoordinates,
  type Coordinates,
  type OptionalCoordinates,
} from '@bhunadi/common/src/coordinates';
import type {FieldListItem} from '@bhunadi/mobile/src/model/field/Field';

export const FIELD_SORT_ORDERS = [
  'latestReading',
  'highestRisk',
  'name',
  'distance',
] as const;
export type FieldSortOrder = (typeof FIELD_SORT_ORDERS)[number];

type FieldComparator = (left: FieldListItem, right: FieldListItem) => number;

/** These sort a field without the value last. */
const MISSING_SCORE = -1;
const MISSING_DISTANCE_KM = Number.MAX_VALUE;

const nameCollator = new Intl.Collator('en', {numeric: true});

const getActivityTimeMs = (field: FieldListItem): number =>
  Date.parse(field.lastCapturedAt ?? field.createdAt);

const compareActivity: FieldComparator = (left, right) =>
  getActivityTimeMs(right) - getActivityTimeMs(left);

const compareNames: FieldComparator = (left, right) =>
  nameCollator.compare(left.name, right.name);

const compareRisks: FieldComparator = (left, right) =>
  (right.highestRiskScore ?? MISSING_SCORE) -
  (left.highestRiskScore ?? MISSING_SCORE);

const compareDistances: FieldComparator = (left, right) =>
  (left.distanceKm ?? MISSING_DISTANCE_KM) -
  (right.distanceKm ?? MISSING_DISTANCE_KM);

const COMPARATORS: Record<FieldSortOrder, FieldComparator> = {
  latestReading: compareActivity,
  highestRisk: compareRisks,
  name: compareNames,
  distance: compareDistances,
};

/** Fields that are equal in `sortOrder` are sorted by their latest reading. */
export const sortFields = (
  fields: FieldListItem[],
  sortOrder: FieldSortOrder,
): FieldListItem[] =>
  [...fields].sort(
    (left, right) =>
      COMPARATORS[sortOrder](left, right) || compareActivity(left, right),
  );

export const getDistanceKm = (
  origin: Coordinates | null,
  field: OptionalCoordinates,
): number | null => {
  const destination = getCoordinates(field);
  return (
    origin &&
    destination &&
    haversine(origin, destination, {format: '{lon,lat}', unit: 'km'})
  );
};
