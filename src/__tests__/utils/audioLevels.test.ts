import {
  appendLevel,
  convertDecibelsToLevel,
  EMPTY_LEVEL_HISTORY,
  listLevels,
  resampleLevels,
} from '../../utils/audioLevels';

it.each([
  [null, 0],
  [-Infinity, 0],
  [-160, 0],
  [-30, 50],
  [0, 100],
  [3, 100],
])('converts %s dBFS to level %i', (decibels, expectedLevel) => {
  expect(convertDecibelsToLevel(decibels)).toBe(expectedLevel);
});

it('keeps each sample of a short recording', () => {
  expect(listLevels([5, 90, 40].reduce(appendLevel, EMPTY_LEVEL_HISTORY))).toEqual([5, 90, 40]);
});

it('reduces an hour of samples to evenly spaced means', () => {
  const samples = [...Array(17_920).fill(20), ...Array(18_080).fill(80)];

  const levels = listLevels(samples.reduce(appendLevel, EMPTY_LEVEL_HISTORY));

  expect(levels).toEqual([...Array(35).fill(20), ...Array(36).fill(80)]);
});

it('averages levels into fewer bars and scales the loudest to 100', () => {
  expect(resampleLevels([0, 10, 20, 20], 2)).toEqual([25, 100]);
});

it('repeats levels when there are more bars', () => {
  expect(resampleLevels([50, 100], 4)).toEqual([50, 50, 100, 100]);
});

it('draws silence when there are no levels', () => {
  expect(resampleLevels([], 3)).toEqual([0, 0, 0]);
});
