import type {CropId} from '@bhunadi/common/src/crops';

/** H: major host. M: moderate. L: minor or occasional. N: practically a non-host. */
type HostGrade = 'H' | 'M' | 'L' | 'N';
export type HostColumn = 'wetRot' | 'dryRot' | 'wilt' | 'nematode';

export const HOST_WEIGHTS: Record<HostGrade, number> = {
  H: 1,
  M: 0.6,
  L: 0.3,
  N: 0.05,
};
export const UNKNOWN_CROP_HOST_WEIGHT = 0.8;

export const HOST_GRADES: Record<CropId, Record<HostColumn, HostGrade>> = {
  rice: {wetRot: 'L', dryRot: 'N', wilt: 'N', nematode: 'H'},
  wheat: {wetRot: 'L', dryRot: 'L', wilt: 'N', nematode: 'M'},
  maize: {wetRot: 'M', dryRot: 'M', wilt: 'N', nematode: 'L'},
  sorghum: {wetRot: 'L', dryRot: 'H', wilt: 'N', nematode: 'L'},
  pearlMillet: {wetRot: 'L', dryRot: 'L', wilt: 'N', nematode: 'L'},
  fingerMillet: {wetRot: 'M', dryRot: 'L', wilt: 'N', nematode: 'L'},
  chickpea: {wetRot: 'H', dryRot: 'H', wilt: 'N', nematode: 'M'},
  pigeonPea: {wetRot: 'H', dryRot: 'M', wilt: 'N', nematode: 'M'},
  greenGram: {wetRot: 'M', dryRot: 'H', wilt: 'N', nematode: 'M'},
  blackGram: {wetRot: 'M', dryRot: 'H', wilt: 'N', nematode: 'M'},
  soybean: {wetRot: 'M', dryRot: 'H', wilt: 'L', nematode: 'M'},
  groundnut: {wetRot: 'H', dryRot: 'H', wilt: 'L', nematode: 'M'},
  mustard: {wetRot: 'L', dryRot: 'L', wilt: 'N', nematode: 'L'},
  cotton: {wetRot: 'M', dryRot: 'H', wilt: 'N', nematode: 'M'},
  sugarcane: {wetRot: 'M', dryRot: 'L', wilt: 'N', nematode: 'M'},
  potato: {wetRot: 'M', dryRot: 'M', wilt: 'H', nematode: 'H'},
  tomato: {wetRot: 'H', dryRot: 'L', wilt: 'H', nematode: 'H'},
  brinjal: {wetRot: 'H', dryRot: 'L', wilt: 'H', nematode: 'H'},
  chilli: {wetRot: 'H', dryRot: 'L', wilt: 'H', nematode: 'H'},
  onion: {wetRot: 'H', dryRot: 'L', wilt: 'N', nematode: 'M'},
  okra: {wetRot: 'M', dryRot: 'M', wilt: 'N', nematode: 'H'},
  banana: {wetRot: 'H', dryRot: 'N', wilt: 'M', nematode: 'H'},
  grape: {wetRot: 'L', dryRot: 'L', wilt: 'N', nematode: 'H'},
  pomegranate: {wetRot: 'H', dryRot: 'L', wilt: 'N', nematode: 'H'},
  citrus: {wetRot: 'H', dryRot: 'M', wilt: 'N', nematode: 'H'},
  mango: {wetRot: 'L', dryRot: 'L', wilt: 'N', nematode: 'L'},
  ginger: {wetRot: 'H', dryRot: 'L', wilt: 'H', nematode: 'H'},
  turmeric: {wetRot: 'H', dryRot: 'L', wilt: 'L', nematode: 'H'},
  tea: {wetRot: 'M', dryRot: 'L', wilt: 'N', nematode: 'M'},
  jute: {wetRot: 'M', dryRot: 'H', wilt: 'M', nematode: 'M'},
  coconut: {wetRot: 'M', dryRot: 'M', wilt: 'N', nematode: 'M'},
  cucumber: {wetRot: 'H', dryRot: 'M', wilt: 'M', nematode: 'H'},
  cabbage: {wetRot: 'M', dryRot: 'L', wilt: 'N', nematode: 'M'},
  cauliflower: {wetRot: 'M', dryRot: 'L', wilt: 'N', nematode: 'M'},
};
