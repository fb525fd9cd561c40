import { avatarColors, colors, gradients, tones } from '../../src/theme';

/** WCAG 2's relative luminance. */
function luminanceOf(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(digits => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrastOf(...pair) {
  const [darker, lighter] = pair.map(luminanceOf).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

function pairsBelow(ratio, inks, grounds) {
  return inks
    .flatMap(ink => grounds.map(ground => [ink, ground]))
    .filter(pair => contrastOf(...pair) < ratio);
}

const { page, threadPage, card, inset, brandTint } = colors;
const LIGHT_GROUNDS = [page, threadPage, card, inset, brandTint];
const TONE_FILLS = Object.values(tones).map(tone => tone.fill);

test('each text colour reaches 4.5:1 on each light ground', () => {
  const { heading, body, secondary, muted, brand } = colors;
  const inks = [heading, body, secondary, muted, brand];

  expect(pairsBelow(4.5, inks, [...LIGHT_GROUNDS, ...TONE_FILLS])).toEqual([]);
});

test.each(Object.entries(tones))(
  '%s text reaches 4.5:1 on its fill, a card and the page',
  (name, { text, fill }) => {
    expect(pairsBelow(4.5, [text], [fill, card, page])).toEqual([]);
  },
);

test('white text reaches 4.5:1 on each strong ground', () => {
  const { danger, callStage, callTile, callControl } = colors;
  const grounds = [
    ...gradients.brand,
    ...avatarColors,
    danger,
    callStage,
    callTile,
    callControl,
  ];

  expect(pairsBelow(4.5, [colors.onBrand], grounds)).toEqual([]);
});

test('a field’s outline reaches 3:1 on each light ground', () => {
  expect(pairsBelow(3, [colors.inputOutline], LIGHT_GROUNDS)).toEqual([]);
});
