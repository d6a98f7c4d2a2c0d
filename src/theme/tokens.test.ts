import { getChannels, getTintColor, mixColor } from './color';
import { colors, GLOW_OPACITY } from './tokens';
import { textVariants } from './typography';

const MIN_CONTRAST = 4.5;
const ACCENTS = ['early', 'active', 'transition', 'running', 'green', 'amber', 'red'] as const;
const SURFACES = ['pageTop', 'pageMiddle', 'pageBottom', 'card', 'raised'] as const;
const TEXT_COLORS = ['text', 'textSecondary', 'textMuted'] as const;

/** WCAG 2 relative luminance. */
function getLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = getChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(a: string, b: string): number {
  const luminances = [getLuminance(a), getLuminance(b)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([...TEXT_COLORS, ...ACCENTS])('%s has 4.5:1 contrast on every surface', (name) => {
  const contrasts = SURFACES.map((surface) => getContrast(colors[name], colors[surface]));
  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});

test.each(ACCENTS)('button text has 4.5:1 contrast on %s', (name) => {
  expect(getContrast(colors.textOnAccent, colors[name])).toBeGreaterThanOrEqual(MIN_CONTRAST);
});

test.each(ACCENTS)(
  'text has 4.5:1 contrast on a card tinted %s and at the centre of its glow',
  (name) => {
    const backgrounds = [
      getTintColor(colors[name]),
      mixColor(colors[name], GLOW_OPACITY, colors.pageMiddle),
    ];
    const contrasts = backgrounds.flatMap((background) =>
      [...TEXT_COLORS, name].map((text) => getContrast(colors[text], background)),
    );
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  },
);

test('no text style is smaller than 13 pt', () => {
  expect(
    Math.min(...Object.values(textVariants).map(({ fontSize }) => fontSize)),
  ).toBeGreaterThanOrEqual(13);
});

test('the border of a field has 3:1 contrast on every surface', () => {
  const contrasts = SURFACES.map((surface) => getContrast(colors.fieldBorder, colors[surface]));
  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(3);
});
