export const INK = {
  brand: '#004AC6',
  tint: '#EFF6FF',
  heading: '#0F172A',
  body: '#334155',
  muted: '#5A6A80',
  hairline: '#E2E8F0',
  warning: '#B91C1C',
};

export const STYLES = {
  title: { size: 18, color: INK.brand, isBold: true },
  clinic: { size: 15, color: INK.heading, isBold: true },
  balance: { size: 12, color: INK.brand, isBold: true },
  strong: { size: 9.5, color: INK.heading, isBold: true },
  warning: { size: 9.5, color: INK.warning, isBold: true },
  body: { size: 9.5, color: INK.body },
  note: { size: 8, color: INK.muted },
  label: { size: 8, color: INK.muted, isBold: true },
};
