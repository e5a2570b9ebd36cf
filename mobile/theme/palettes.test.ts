import { darkPalette, lightPalette, tones } from './palettes';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const pairs = [
  ...['text', 'supporting', 'faint', 'brand', 'error', 'amber', 'green'].flatMap((ink) =>
    ['page', 'card', 'well'].map((fill) => ({ ink, fill })),
  ),
  ...Object.values(tones),
  { ink: 'onBrand', fill: 'error' },
  { ink: 'onInverse', fill: 'inverse' },
  { ink: 'brandOnInverse', fill: 'inverse' },
];

test.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('all text has a contrast of 4.5 in the %s theme', (_name, colors) => {
  expect(pairs.filter(({ ink, fill }) => contrast(colors[ink], colors[fill]) < 4.5)).toEqual([]);
});
