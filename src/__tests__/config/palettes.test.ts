import { getPalette, type ColorName, type Palette } from '../../config/palettes';

const TEXT_COLORS_BY_BACKGROUND: [background: ColorName, textColors: ColorName[]][] = [
  ['background', ['text', 'textSecondary', 'primary', 'danger', 'warning', 'success']],
  ['surface', ['text', 'textSecondary', 'primary', 'danger', 'warning', 'success']],
  ['surfaceMuted', ['text', 'textSecondary', 'primary']],
  ['primaryTint', ['text', 'textSecondary', 'primary']],
  ['dangerTint', ['text', 'danger']],
  ['warningTint', ['text', 'warning']],
  ['successTint', ['text', 'success']],
  ['primary', ['onPrimary']],
  ['danger', ['onPrimary']],
  ['success', ['onPrimary']],
  ['highlight', ['onHighlight']],
  ['inverseSurface', ['onInverse', 'inverseAccent']],
  ['onBanner', ['bannerAccent']],
];

// Relative luminance and contrast ratio as WCAG 2 defines them.
function getLuminance(hexColor: string) {
  const [red = NaN, green = NaN, blue = NaN] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs({ colors, folderColors, bannerGradient }: Palette) {
  return [
    ...TEXT_COLORS_BY_BACKGROUND.flatMap(([background, textColors]) =>
      textColors.map((text) => [colors[text], colors[background]] as const),
    ),
    ...Object.values(folderColors).flatMap(({ accent, tint }) => [
      ...[tint, colors.surface, colors.background].map((ground) => [accent, ground] as const),
      ...[colors.text, colors.textSecondary, colors.danger].map((text) => [text, tint] as const),
      [colors.onPrimary, accent] as const,
    ]),
    ...bannerGradient.flatMap((stop) =>
      [colors.onBanner, colors.onBannerSecondary].map((text) => [text, stop] as const),
    ),
  ];
}

it('measures 21:1 for black on white and 4.54:1 for #767676 on white', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  { colorScheme: 'light', isHighContrast: false, minRatio: 4.5 },
  { colorScheme: 'dark', isHighContrast: false, minRatio: 4.5 },
  { colorScheme: 'light', isHighContrast: true, minRatio: 7 },
  { colorScheme: 'dark', isHighContrast: true, minRatio: 7 },
] as const)('$colorScheme, isHighContrast $isHighContrast', ({ minRatio, ...options }) => {
  const palette = getPalette(options.colorScheme, options.isHighContrast);

  it(`gives all text a contrast of at least ${minRatio}:1`, () => {
    const failingPairs = listTextPairs(palette).filter(
      ([text, background]) => !(getContrastRatio(text, background) >= minRatio),
    );

    expect(failingPairs).toEqual([]);
  });

  it('gives the outline of a field a contrast of at least 3:1', () => {
    const { outline, surface } = palette.colors;

    expect(getContrastRatio(outline, surface)).toBeGreaterThanOrEqual(3);
  });
});
