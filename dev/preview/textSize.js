import { Dimensions } from 'react-native';
import { type } from '../../src/theme/index.js';

const STORED_AS = 'textScale';

export const textScale = Number(localStorage.getItem(STORED_AS) ?? 1);

export function setTextScale(scale) {
  localStorage.setItem(STORED_AS, scale);
  window.parent.location.reload();
}

// A browser has no system text size, so this does what a phone's setting does.
for (const face of Object.values(type)) {
  face.fontSize *= textScale;
  face.lineHeight &&= face.lineHeight * textScale;
}

function reportScale() {
  Dimensions.get('window').fontScale = textScale;
}
reportScale();
Dimensions.addEventListener('change', reportScale);
