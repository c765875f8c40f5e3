import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cleanText, mentionsStreetAddress, plainWords } from './text';

test('cleaning twice changes nothing more, and leaves what a database can store', () =>
  fc.assert(
    fc.property(
      fc.string({ unit: fc.integer({ min: 0, max: 0xffff }).map(String.fromCharCode) }),
      (typed) => {
        const clean = cleanText(typed);
        expect(cleanText(clean)).toBe(clean);
        expect(clean.isWellFormed() && !clean.includes('\0')).toBe(true);
      },
    ),
  ));

test('emoji and line breaks survive', () => expect(cleanText(' 👩‍🌾 Kale\r\nChard ')).toBe('👩‍🌾 Kale\nChard'));

test('words lose case, accents and apostrophes', () =>
  expect(plainWords('Grandma’s JALAPEÑO-jelly!')).toEqual(['grandmas', 'jalapeno', 'jelly']));

test.each([
  ['Pick up at 412 N. Elm St', true],
  ['1600 Old Mill Road, side door', true],
  ['5 minutes drive from the library', false],
  ['12 eggs, on Main Street', false],
])('"%s" holds a street address: %s', (text, holds) => expect(mentionsStreetAddress(text)).toBe(holds));
