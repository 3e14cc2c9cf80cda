import { ownItemSchema, parsePrice } from './ownItem';

it.each([
  ['1000', 1000],
  ['１，０００円', 1000],
  ['¥1,000', 1000],
  ['￥ 1,000', 1000],
  [' 500 yen ', 500],
  ['0', 0],
])('parses the price %s', (text, expected) => {
  expect(parsePrice(text)).toBe(expected);
});

it.each(['', 'free', '-5', '1.5', '1,00', '1e3', '10000000'])(
  'rejects the price %j',
  text => {
    expect(parsePrice(text)).toBeNull();
  },
);

it.each([
  [{ title: '  ', price: '1' }, 'titleRequired'],
  [{ title: 'a'.repeat(101), price: '1' }, 'titleTooLong'],
  [{ title: 'a', price: 'x' }, 'priceInvalid'],
])('names the error in %j', (input, expected) => {
  expect(ownItemSchema.safeParse(input).error?.issues[0].message).toBe(
    expected,
  );
});
