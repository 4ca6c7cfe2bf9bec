const brand = {accent: '#FF8A3C', onAccent: '#1F1F1F', white: '#FFFFFF'};

export const officePalette = {
  ...brand,
  dark: false,
  page: '#FFFFFF',
  panel: '#FAFAFA',
  /** Cards, tiles and inputs. */
  card: '#FFFFFF',
  sheet: '#FFFFFF',
  fill: '#F5F5F5',
  line: '#EDEDED',
  outline: '#E0E0E0',
  switchOff: '#949494',
  text: '#1F1F1F',
  secondary: '#666666',
  accentText: '#B84A00',
  tint: '#FFF3EB',
  tintLine: '#FFE0CC',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  tones: {
    neutral: {text: '#666666', fill: '#F5F5F5'},
    green: {text: '#2E7D32', fill: '#E8F5E9'},
    blue: {text: '#1565C0', fill: '#E3F2FD'},
    amber: {text: '#B84A00', fill: '#FFF3E0'},
    red: {text: '#C62828', fill: '#FFEBEE'},
  },
  /** The smallest thing that can be tapped. */
  target: 44,
  /** The height of a button or an input. */
  control: 52,
};

export type Palette = typeof officePalette;
export type Tone = keyof Palette['tones'];

export const doorPalette: Palette = {
  ...brand,
  dark: true,
  page: '#0E110F',
  panel: '#121212',
  card: '#1B1C1B',
  sheet: '#121212',
  fill: '#2A2A2A',
  line: '#2A2A2A',
  outline: '#454545',
  switchOff: '#666666',
  text: '#FFFFFF',
  secondary: '#9C9C9C',
  accentText: '#FF8A3C',
  tint: '#2E1E12',
  tintLine: '#5C381D',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  tones: {
    neutral: {text: '#C8C8C8', fill: '#2A2A2A'},
    green: {text: '#5FDC93', fill: '#12301E'},
    blue: {text: '#8CC4FF', fill: '#13283F'},
    amber: {text: '#FFC107', fill: '#332808'},
    red: {text: '#FF9A94', fill: '#3D1717'},
  },
  target: 56,
  control: 56,
};

export const scanColours = {
  green: {fill: '#1FC566', text: '#1F1F1F'},
  amber: {fill: '#FFC107', text: '#1F1F1F'},
  red: {fill: '#C62828', text: '#FFFFFF'},
};

export const warmRamp = [
  '#FFD180',
  '#FFAB40',
  '#FF6D00',
  '#D50000',
  '#8E0000',
] as const;

export const typeScale = {
  display: {fontSize: 28, lineHeight: 34, fontWeight: '700'},
  title: {fontSize: 24, lineHeight: 30, fontWeight: '700'},
  heading: {fontSize: 20, lineHeight: 26, fontWeight: '700'},
  subheading: {fontSize: 18, lineHeight: 24, fontWeight: '600'},
  strong: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
  body: {fontSize: 16, lineHeight: 22, fontWeight: '500'},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '600'},
  small: {fontSize: 14, lineHeight: 20, fontWeight: '500'},
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
} as const;

export const radius = {
  chip: 8,
  tile: 12,
  button: 14,
  panel: 16,
  card: 20,
  sheet: 32,
  round: 999,
};

export const shadow = {
  resting: '0 1px 4px rgba(0, 0, 0, 0.06)',
  floating: '0 4px 14px rgba(0, 0, 0, 0.08)',
  raised: '0 10px 32px rgba(0, 0, 0, 0.18)',
};

export const GUTTER = 20;
export const breakpoint = {split: 720, rail: 1000};
export const contentWidth = {narrow: 680, wide: 1200, full: '100%'} as const;
