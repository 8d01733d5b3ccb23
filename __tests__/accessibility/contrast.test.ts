import { themes } from '../../src/constants/theme';

const TEXT_COLORS = [
  'text',
  'textSecondary',
  'primary',
  'positive',
  'negative',
  'warning',
];
const BACKGROUNDS = ['background', 'surface', 'surfaceMuted', 'primaryTint'];
const TONES = ['neutral', 'warning', 'info', 'negative', 'positive'];

const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap(text => BACKGROUNDS.map(fill => [text, fill])),
  ...TONES.map(tone => [`${tone}Text`, `${tone}Fill`]),
  ...['primary', 'primaryPressed', 'text', 'negative'].map(fill => [
    'onPrimary',
    fill,
  ]),
];

/** WCAG 2's relative luminance of "#RRGGBB". */
function calculateLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(color.slice(index, index + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(first: string, second: string) {
  const luminances = [first, second].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(themes))('the $scheme theme', ({ colors }) => {
  test('gives text a contrast of 4.5 on every background', () => {
    const weakPairs = TEXT_PAIRS.filter(
      ([text, fill]) => calculateContrast(colors[text], colors[fill]) < 4.5,
    );

    expect(weakPairs).toEqual([]);
  });

  test('gives the outline of a field a contrast of 3', () => {
    expect(
      calculateContrast(colors.inputBorder, colors.surface),
    ).toBeGreaterThanOrEqual(3);
  });
});
