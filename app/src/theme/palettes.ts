export const light = {
  page: '#FFFFFF',
  washTop: '#FFF176',
  washMiddle: '#FFF9C4',
  card: '#FFFFFF',
  cardEdge: '#F5F5F5',
  featuredFrom: '#FFFACD',
  featuredTo: '#FFE4B5',
  quiet: '#F0F0F0',
  field: '#EDEDED',
  hairline: '#E0E0E0',
  /** A hairline that also shows on the wash. */
  rule: 'rgba(0, 0, 0, 0.1)',
  outline: '#767676',
  scrim: 'rgba(0, 0, 0, 0.6)',

  text: '#000000',
  second: '#616161',
  link: '#7A5C00',

  action: '#000000',
  onAction: '#FFFFFF',
  accent: '#FFD700',
  onAccent: '#000000',
  accentGround: '#FFF9E6',
  ink: '#1A1A2E',
  plot: '#1A1A2E',
  rateBar: '#1A1A2E',

  good: '#1B5E20',
  goodGround: '#E8F5E9',
  bad: '#B71C1C',
  badGround: '#FFEBEE',
  caution: '#8A4B00',
  cautionGround: '#FFF3E0',
  info: '#1565C0',
  infoGround: '#E3F2FD',

  goodFill: '#2E7D32',
  badFill: '#C62828',
  greyFill: '#666666',
  onFill: '#FFFFFF',
  offline: '#FF9800',
  correctBar: '#2E7D32',
  wrongBar: '#C62828',
  blankBar: '#E0E0E0',

  gold: '#FFD700',
  silver: '#C0C0C0',
  bronze: '#CD7F32',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

export const dark: Palette = {
  ...light,
  page: '#121212',
  washTop: '#121212',
  washMiddle: '#121212',
  card: '#1E1E1E',
  cardEdge: '#2A2A2A',
  featuredFrom: '#332D00',
  featuredTo: '#332B1F',
  quiet: '#2A2A2A',
  field: '#2A2A2A',
  hairline: '#333333',
  rule: 'rgba(255, 255, 255, 0.14)',
  outline: '#8A8A8A',
  scrim: 'rgba(0, 0, 0, 0.7)',

  text: '#FFFFFF',
  second: '#B0B0B0',
  link: '#FFD700',

  action: '#FFFFFF',
  onAction: '#000000',
  accentGround: '#2C2814',
  ink: '#2E2E4D',
  plot: '#FFD700',
  rateBar: '#C5C8E8',

  good: '#81C784',
  goodGround: '#1B2E1D',
  bad: '#EF9A9A',
  badGround: '#3A1D1F',
  caution: '#FFB74D',
  cautionGround: '#3A2A12',
  info: '#90CAF9',
  infoGround: '#1A2838',

  correctBar: '#81C784',
  wrongBar: '#EF7B7B',
  blankBar: '#4A4A4A',
};

/** Each tone's text colour and the ground that it is readable on. */
export const TONES = {
  good: { color: 'good', ground: 'goodGround' },
  bad: { color: 'bad', ground: 'badGround' },
  caution: { color: 'caution', ground: 'cautionGround' },
  info: { color: 'info', ground: 'infoGround' },
  neutral: { color: 'second', ground: 'quiet' },
} as const satisfies Record<string, { color: ColorName; ground: ColorName }>;

export type Tone = keyof typeof TONES;
