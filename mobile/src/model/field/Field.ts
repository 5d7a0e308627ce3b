import type {SoilTest} from '@bhunadi/common/src/api/analysisRequest';
import type {SoilType} from '@bhunadi/common/src/soilTypes';
import type {StateId} from '@bhunadi/common/src/states';

/** The properties that the field form edits. */
export type FieldInput = {
  name: string;
  /** A crop id, or free text. */
  crop: string | null;
  areaAcres: number | null;
  lat: number | null;
  lon: number | null;
  clientName: string | null;
  soilType: SoilType | null;
  stateId: StateId | null;
};

export type Field = FieldInput & {
  id: string;
  ownerId: string;
  soilTest: SoilTest | null;
  createdAt: string;
  updatedAt: string;
};

export type FieldSummary = Field & {
  lastCapturedAt: string | null;
  /** From the newest diagnosis of the most recently captured reading that has one. */
  highestRiskScore: number | null;
};

export type FieldListItem = FieldSummary & {
  /** Null unless both the field and the list's origin have coordinates. */
  distanceKm: number | null;
};

export type FieldSuggestions = {
  lastStateId: StateId | null;
  /** The most recently used first. */
  clientNames: string[];
};
