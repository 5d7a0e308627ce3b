import type {SoilTest} from '@bhunadi/common/src/api/analysisRequest';
import type {CropId} from '@bhunadi/common/src/crops';
import type {SoilType} from '@bhunadi/common/src/soilTypes';
import type {StateId} from '@bhunadi/common/src/states';

export type SampleField = {
  name: string;
  clientName: string;
  stateId: StateId;
  crop: CropId;
  soilType: SoilType;
  areaAcres: number;
  lat: number;
  lon: number;
  labValues?: Omit<SoilTest, 'testDate'>;
  readingCount: number;
  /** Develops over the second half of the season. */
  problem?: 'saline' | 'waterlogged' | 'hotAndDry';
  /** Notes of the last readings, oldest first. */
  notes?: string[];
};

// The people and farms are fictional.
const PATIL = {clientName: 'Sunita Patil', stateId: 'maharashtra'} as const;
const GILL = {clientName: 'Harpreet Singh Gill', stateId: 'punjab'} as const;
const PATEL = {clientName: 'Ramesh Patel', stateId: 'gujarat'} as const;
const SELVAM = {clientName: 'Murugan Selvam', stateId: 'tamilNadu'} as const;
const GOWDA = {clientName: 'Lakshmi Gowda', stateId: 'karnataka'} as const;

export const SAMPLE_FIELDS: SampleField[] = [
  {
    ...PATIL,
    name: 'द्राक्ष बाग',
    crop: 'grape',
    soilType: 'clayLoam',
    areaAcres: 3.5,
    lat: 20.1712,
    lon: 73.9874,
    readingCount: 25,
    labValues: {
      ph: 7.6,
      nitrogenKgHa: 310,
      phosphorusKgHa: 21,
      potassiumKgHa: 410,
      sulfurMgKg: 14,
      zincMgKg: 0.48,
      boronMgKg: 0.7,
      ironMgKg: 5.2,
      manganeseMgKg: 8.4,
      copperMgKg: 1.9,
    },
    notes: ['Flushed the drip lines.', 'Berries are sizing evenly.'],
  },
  {
    ...PATIL,
    name: 'Canal onion plot',
    crop: 'onion',
    soilType: 'loam',
    areaAcres: 2,
    lat: 20.0836,
    lon: 74.1092,
    readingCount: 18,
  },
  {
    ...PATIL,
    name: 'Lower tomato plot',
    crop: 'tomato',
    soilType: 'blackCotton',
    areaAcres: 1.25,
    lat: 20.0791,
    lon: 74.1148,
    readingCount: 20,
    problem: 'waterlogged',
    notes: [
      'The canal is seeping into the east rows.',
      'Water standing in the furrows. Lower leaves are yellow.',
    ],
  },
  {
    ...GILL,
    name: 'ਖੂਹ ਵਾਲਾ ਖੇਤ',
    crop: 'wheat',
    soilType: 'loam',
    areaAcres: 12,
    lat: 30.7914,
    lon: 75.4783,
    readingCount: 14,
    labValues: {
      ph: 7.9,
      nitrogenKgHa: 245,
      phosphorusKgHa: 24,
      potassiumKgHa: 190,
      zincMgKg: 1.1,
      manganeseMgKg: 3.1,
    },
  },
  {
    ...GILL,
    name: 'Roadside potato',
    crop: 'potato',
    soilType: 'sandyLoam',
    areaAcres: 5,
    lat: 30.8027,
    lon: 75.4931,
    readingCount: 12,
    notes: ['Earthing up is finished.'],
  },
  {
    ...PATEL,
    name: 'Borewell chilli',
    crop: 'chilli',
    soilType: 'clayLoam',
    areaAcres: 2.5,
    lat: 21.0942,
    lon: 71.7618,
    readingCount: 22,
    problem: 'saline',
    notes: [
      'The borewell water tastes salty.',
      'White crust on the ridges. Leaf tips are burnt.',
    ],
  },
  {
    ...PATEL,
    name: 'North cotton',
    crop: 'cotton',
    soilType: 'blackCotton',
    areaAcres: 8,
    lat: 21.3385,
    lon: 71.3067,
    readingCount: 10,
  },
  {
    ...SELVAM,
    name: 'ஆற்று வயல்',
    crop: 'rice',
    soilType: 'clay',
    areaAcres: 4,
    lat: 10.8793,
    lon: 79.1046,
    readingCount: 16,
    notes: ['About 3 cm of standing water.'],
  },
  {
    ...SELVAM,
    name: 'Coconut grove',
    crop: 'coconut',
    soilType: 'sandyLoam',
    areaAcres: 3,
    lat: 10.4271,
    lon: 79.3152,
    readingCount: 8,
  },
  {
    ...GOWDA,
    name: 'Upland chickpea',
    crop: 'chickpea',
    soilType: 'sandyLoam',
    areaAcres: 6,
    lat: 15.1846,
    lon: 76.9835,
    readingCount: 13,
    problem: 'hotAndDry',
    notes: [
      'The farm pond is empty.',
      'Patches of straw-coloured plants near the ridge.',
    ],
  },
  {
    ...GOWDA,
    name: 'ಕಬ್ಬಿನ ಗದ್ದೆ',
    crop: 'sugarcane',
    soilType: 'clayLoam',
    areaAcres: 4.5,
    lat: 15.3021,
    lon: 76.4258,
    readingCount: 15,
    labValues: {
      ph: 6.9,
      nitrogenKgHa: 340,
      phosphorusKgHa: 9,
      potassiumKgHa: 260,
    },
  },
  {
    ...GOWDA,
    name: 'House maize plot',
    crop: 'maize',
    soilType: 'loam',
    areaAcres: 1.5,
    lat: 15.2964,
    lon: 76.4312,
    readingCount: 9,
  },
];
