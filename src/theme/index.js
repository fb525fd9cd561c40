export { avatarColors, colors, gradients, tones } from './colors';
export { opacity, radii, shadows, space, TOUCH_TARGET } from './shape';
export { labelOfStatus, toneOfStatus } from './statuses';
export { fonts, type } from './type';
