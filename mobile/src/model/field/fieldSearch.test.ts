import {searchFields} from '@bhunadi/mobile/src/model/field/fieldSearch';

const FIELDS = [
  {name: 'North plot', clientName: 'Ramesh Patil', crop: 'pigeonPea'},
  {name: 'बड़ा खेत', clientName: null, crop: 'rice'},
  {name: 'South plot', clientName: 'முருகன்', crop: 'Dragon fruit'},
  {name: 'Well', clientName: null, crop: null},
];

test.each([
  ['  ', ['North plot', 'बड़ा खेत', 'South plot', 'Well']],
  ['PLOT', ['North plot', 'South plot']],
  ['patil nor', ['North plot']],
  ['patil south', []],
  ['arhar', ['North plot']],
  ['बडा', ['बड़ा खेत']],
  ['முரு', ['South plot']],
  ['dragon', ['South plot']],
  ['plotramesh', []],
  ['null', []],
])('%p matches %j', (search, expectedNames) => {
  expect(searchFields(FIELDS, search).map(field => field.name)).toEqual(
    expectedNames,
  );
});
