export const colors = {
  brand: '#004AC6',
  brandTint: '#EFF6FF',
  brandTintStrong: '#DBEAFE',
  brandOutline: '#BFDBFE',
  brandHaze: 'rgba(0, 74, 198, 0.06)',

  onBrand: '#FFFFFF',
  onBrandFaint: 'rgba(255, 255, 255, 0.08)',
  onBrandShade: 'rgba(0, 20, 70, 0.28)',

  page: '#F8FAFC',
  threadPage: '#F1F5F9',
  card: '#FFFFFF',
  inset: '#F4F6FB',

  heading: '#0F172A',
  body: '#334155',
  secondary: '#475569',
  muted: '#5A6A80',

  hairline: '#E2E8F0',
  inputOutline: '#7C8BA1',
  danger: '#DC2626',
  scrim: 'rgba(15, 23, 42, 0.45)',

  callStage: '#0B0B0F',
  callTile: '#15151A',
  callControl: '#4B5563',
  callPlate: 'rgba(11, 11, 15, 0.72)',
};

export const gradients = {
  brand: ['#003A9B', '#0866CE'],
  wash: ['#FFFFFF', '#EFF4FE', '#DCE8FB'],
};

export const avatarColors = [
  '#B91C1C',
  '#2563EB',
  '#7C3AED',
  '#0F766E',
  '#B45309',
  '#DB2777',
  '#4F46E5',
];

export const tones = {
  amber: { text: '#B45309', fill: '#FEF7E6' },
  blue: { text: '#004AC6', fill: '#EFF6FF' },
  green: { text: '#15803D', fill: '#E7F8EE' },
  red: { text: '#B91C1C', fill: '#FEF2F2' },
  grey: { text: '#475569', fill: '#F1F5F9' },
  violet: { text: '#6D28D9', fill: '#F3EEFF' },
};
