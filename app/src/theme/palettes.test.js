import { DARK, LIGHT } from "~/theme/palettes";

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.entries({ LIGHT, DARK }))("%s keeps every text at 4.5:1", (_name, palette) => {
  const tones = Object.values(palette.tones);
  const inks = [palette.text, palette.muted, ...tones.map(({ strong }) => strong)];
  const grounds = [palette.background, palette.surface, ...tones.map(({ tint }) => tint)];
  const pairs = [
    [palette.onHeader, palette.header],
    [palette.onPrimary, palette.primary],
    ...inks.flatMap((ink) => grounds.map((ground) => [ink, ground])),
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
