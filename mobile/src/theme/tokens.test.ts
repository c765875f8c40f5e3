import { palettes } from './tokens';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TONES = ['action', 'danger', 'success', 'warning'];
const INKS = ['ink', 'second', 'faint', ...TONES.map((tone) => `${tone}-ink`)];
const PAIRS = [
  ...INKS.flatMap((ink) => ['page', 'card', 'recessed', 'fill'].map((ground) => [ink, ground])),
  ...TONES.flatMap((tone) => ['ink', 'second', `${tone}-ink`].map((ink) => [ink, `${tone}-tint`])),
  ...['action', 'danger', 'sell', 'free', 'trade', 'wanted', 'plot'].map((ground) => ['white', ground]),
];

test.each(Object.entries(palettes))('%s text keeps 4.5:1 on every ground', (_, palette) => {
  expect(PAIRS.filter(([ink, ground]) => contrast(palette[ink], palette[ground]) < 4.5)).toEqual([]);
});
