import { SEARCH_SCOPES } from './search';
import { findMatchedFields } from './searchMatch';

const HIT = {
  circle: {
    name: '黒猫堂',
    nameReading: 'クロネコドウ',
    author: '猫柳',
    publication: '夜の本',
    supplement: '',
  },
  items: [
    { title: '画集', format: 'A4' },
    { title: '栞', format: null },
  ],
  memo: '2冊',
};

const findKinds = (terms, scopes = SEARCH_SCOPES) =>
  findMatchedFields(HIT, terms, scopes).map(field => field.kind);

it('needs no other field when the name matches', () => {
  expect(findKinds(['猫'])).toEqual(['name']);
});

it('reports the reading under the Name scope', () => {
  expect(findKinds(['ねこ'], ['name'])).toEqual(['reading']);
});

it('skips a field whose scope is off', () => {
  expect(findKinds(['猫'], ['author'])).toEqual(['author']);
});

it('reports one field for each term that needs it', () => {
  expect(findKinds(['冊', '夜', '堂'])).toEqual([
    'name',
    'publication',
    'memo',
  ]);
});

it('reports only the item that matches', () => {
  expect(findMatchedFields(HIT, ['a4'], ['items'])).toEqual([
    { kind: 'items', text: '画集 A4' },
  ]);
});
