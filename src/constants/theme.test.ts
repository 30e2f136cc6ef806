import { palettes, primaryGradient, tones } from './theme';

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const plainTextTokens = ['foreground', 'secondary', 'muted'] as const;

describe.each(['light', 'dark'] as const)('%s palette', (scheme) => {
  const colors = palettes[scheme];

  it.each(['page', 'card', 'raised', 'sheet'] as const)('gives all text 4.5:1 on %s', (surface) => {
    const failingTokens = [...plainTextTokens, ...tones].filter(
      (token) => getContrast(colors[token], colors[surface]) < 4.5,
    );
    expect(failingTokens).toEqual([]);
  });

  it.each(tones)('gives plain and matching text 4.5:1 on the %s fill', (tone) => {
    const failingTokens = [...plainTextTokens, tone].filter(
      (token) => getContrast(colors[token], colors[`${tone}-fill`]) < 4.5,
    );
    expect(failingTokens).toEqual([]);
  });
});

it.each([...primaryGradient, palettes.light['danger-solid']])(
  'gives button text 4.5:1 on %s',
  (fill) => {
    expect(getContrast(palettes.light['on-primary'], fill)).toBeGreaterThanOrEqual(4.5);
  },
);
