import type {CropTable} from '@bhunadi/server/src/engine/cropTable';
import type {Syndrome} from '@bhunadi/server/src/engine/parameters/pathways';

export type FieldCheck =
  | 'softRoots'
  | 'softRhizome'
  | 'softBulb'
  | 'barkGum'
  | 'collarThreads'
  | 'stemStreaks'
  | 'brittleRoots'
  | 'shreddedStalk'
  | 'stemOoze'
  | 'tuberOoze'
  | 'galls'
  | 'legumeGalls'
  | 'brassicaGalls'
  | 'hookedGalls'
  | 'cysts'
  | 'rootLesions';

/** How to confirm each syndrome in the field. */
export const FIELD_CHECKS: Record<Syndrome, CropTable<FieldCheck>> = {
  wetRot: {
    default: 'softRoots',
    ginger: 'softRhizome',
    turmeric: 'softRhizome',
    onion: 'softBulb',
    citrus: 'barkGum',
    coconut: 'barkGum',
  },
  collarRot: {
    default: 'collarThreads',
    ginger: 'softRhizome',
    turmeric: 'softRhizome',
    onion: 'softBulb',
    citrus: 'barkGum',
    coconut: 'barkGum',
    pigeonPea: 'stemStreaks',
    sugarcane: 'stemStreaks',
    banana: 'stemStreaks',
    pomegranate: 'stemStreaks',
  },
  dryRot: {
    default: 'brittleRoots',
    maize: 'shreddedStalk',
    sorghum: 'shreddedStalk',
    coconut: 'barkGum',
  },
  bacterialWilt: {default: 'stemOoze', potato: 'tuberOoze'},
  nematode: {
    default: 'galls',
    rice: 'hookedGalls',
    wheat: 'cysts',
    chickpea: 'legumeGalls',
    pigeonPea: 'cysts',
    greenGram: 'legumeGalls',
    blackGram: 'legumeGalls',
    soybean: 'legumeGalls',
    groundnut: 'legumeGalls',
    mustard: 'brassicaGalls',
    cabbage: 'brassicaGalls',
    cauliflower: 'brassicaGalls',
    maize: 'rootLesions',
    sorghum: 'rootLesions',
    pearlMillet: 'rootLesions',
    fingerMillet: 'rootLesions',
    sugarcane: 'rootLesions',
    banana: 'rootLesions',
    citrus: 'rootLesions',
    coconut: 'rootLesions',
  },
};

export type NematodeStep =
  'rotateToCereal' | 'rotateToMustard' | 'applyNeemCake' | 'solariseNursery';

/** Perennial and ratoon crops cannot be rotated, and a cereal needs a break from cereals. */
export const NEMATODE_STEPS: CropTable<NematodeStep> = {
  default: 'rotateToCereal',
  rice: 'solariseNursery',
  wheat: 'rotateToMustard',
  maize: 'rotateToMustard',
  sorghum: 'rotateToMustard',
  pearlMillet: 'rotateToMustard',
  fingerMillet: 'rotateToMustard',
  sugarcane: 'applyNeemCake',
  banana: 'applyNeemCake',
  grape: 'applyNeemCake',
  pomegranate: 'applyNeemCake',
  citrus: 'applyNeemCake',
  mango: 'applyNeemCake',
  tea: 'applyNeemCake',
  coconut: 'applyNeemCake',
};
