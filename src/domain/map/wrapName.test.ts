import { wrapName } from './wrapName';

it.each([
  ['こもれび通信', ['こもれび', '通信']],
  ['Moonlight', ['Moonligh', 't']],
  ['𠮷野家の本', ['𠮷野家の', '本']],
  ['あ'.repeat(17), ['ああああ', 'ああああ', 'ああああ', '…']],
])('wraps %s by character width', (name, expected) => {
  expect(wrapName(name)).toEqual(expected);
});
