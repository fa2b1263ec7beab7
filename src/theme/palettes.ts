const light = {
  background: '#F1F5F9',
  card: '#FFFFFF',
  ink: '#0F172A',
  muted: '#556378',
  line: '#E2E8F0',
  edge: '#BCC6D4',
  primary: '#1E293B',
  'on-primary': '#FFFFFF',
  danger: '#DC2626',
  'danger-deep': '#B91C1C',
  'danger-soft': '#FEE2E2',
  'danger-ink': '#B91C1C',
  warning: '#FBBF24',
  'on-warning': '#0F172A',
  'warning-deep': '#D97706',
  'warning-soft': '#FEF3C7',
  'warning-ink': '#92400E',
  success: '#16A34A',
  'success-soft': '#DCFCE7',
  'success-ink': '#166534',
  white: '#FFFFFF',
  black: '#000000',
};

export type Palette = typeof light;
export type ColorToken = keyof Palette;

const dark: Palette = {
  ...light,
  background: '#0B1120',
  card: '#182235',
  ink: '#F1F5F9',
  muted: '#9FB0C7',
  line: '#2A3850',
  edge: '#526279',
  primary: '#E2E8F0',
  'on-primary': '#0F172A',
  'danger-soft': '#4C1D1D',
  'danger-ink': '#FCA5A5',
  'warning-soft': '#422F0B',
  'warning-ink': '#FCD34D',
  'success-soft': '#14432A',
  'success-ink': '#BBF7D0',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;
