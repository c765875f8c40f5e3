import fc from 'fast-check';
import { dayNotation, dollarNotation, wholeNotation } from './typed-values';

const days = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2199-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

test.each([
  ['cents', dollarNotation, fc.nat(100_000_00)],
  ['whole numbers', wholeNotation, fc.nat()],
  ['days', dayNotation, days],
])('%s read back as they are shown', (_, { read, show }, values) => {
  fc.assert(
    fc.property(values, (value) => expect(read(show(value))).toEqual({ value })),
    { seed: 1 },
  );
});

test.each(['5/4/27', ' 05/04/2027', '2027-05-04', 'May 4, 2027', '5-4-2027'])('"%s" is May 4', (typed) => {
  expect(dayNotation.read(typed)).toEqual({ value: '2027-05-04' });
});

test('what is not a whole number or a real day is refused, never rounded', () => {
  for (const typed of ['1.5', '1,5', '-3', '2 dozen', '.'])
    expect(wholeNotation.read(typed)).toHaveProperty('problem');
  for (const typed of ['2/30/2027', '13/1/2027', '5/4'])
    expect(dayNotation.read(typed)).toHaveProperty('problem');
});
