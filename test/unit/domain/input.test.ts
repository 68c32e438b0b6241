import { nameSchema } from '../../../src/domain/config';
import { addTap, tappedBpm } from '../../../src/domain/tapTempo';
import { parseLength, parseWholeNumber } from '../../../src/domain/typing';

test.each([
  ['🎻'.repeat(30), '🎻'.repeat(30)],
  ['🎻'.repeat(31), undefined],
  ["  L'été ", "L'été"],
  ['__proto__', '__proto__'],
  ['   ', undefined],
])('the name %j is saved as %j', (typedName, expectedName) => {
  expect(nameSchema.safeParse(typedName).data).toBe(expectedName);
});

test.each([
  ['３０', 30],
  ['٣٠', 30],
  [' 80 ', 80],
  ['1e2', NaN],
  ['7.5', NaN],
  ['', NaN],
])('the number %j is parsed as %d', (text, expectedNumber) => {
  expect(parseWholeNumber(text)).toBe(expectedNumber);
});

test.each([
  ['1:30', 1, 90],
  ['１：３０', 1, 90],
  ['45', 1, 45],
  ['5', 60, 300],
  ['1:75', 1, NaN],
])('the length %j with a bare unit of %i s is parsed as %d s', (text, bareUnitSec, expectedSec) => {
  expect(parseLength(text, bareUnitSec)).toBe(expectedSec);
});

test.each([
  ['one tap', [0], null],
  ['uneven taps', [0, 490, 1010, 1500], 120],
  ['taps after a long gap', [0, 300, 9000, 10_000], 60],
  ['taps above the limit', [0, 100, 200], 240],
])('tap tempo of %s', (_description, tapTimesMs, expectedBpm) => {
  expect(tappedBpm(tapTimesMs.reduce((taps, timeMs) => addTap(taps, timeMs), []))).toBe(
    expectedBpm,
  );
});
