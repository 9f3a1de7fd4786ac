import { combineFontScales } from '../../config/theme';
import { getTextMetrics } from '../../config/typography';

it.each([
  [1, 1, 1],
  [0.8, 1, 0.8],
  [1.5, 1.2, 1.8],
  [2, 3.5, 2],
])('combines app scale %d and system scale %d into %d', (appScale, systemScale, expected) => {
  expect(combineFontScales(appScale, systemScale)).toBeCloseTo(expected);
});

it('doubles note text and its line height at 200%', () => {
  expect(getTextMetrics({ fontScale: 2, hasWideSpacing: false }, 'note')).toMatchObject({
    fontSize: 36,
    lineHeight: 54,
  });
});

it('keeps a title larger than note text at 200%', () => {
  expect(getTextMetrics({ fontScale: 2, hasWideSpacing: false }, 'title').fontSize).toBe(37.2);
});

it('widens lines and letters with wide spacing', () => {
  expect(getTextMetrics({ fontScale: 1, hasWideSpacing: true }, 'note')).toMatchObject({
    lineHeight: 32,
    letterSpacing: 1.08,
  });
});
