export const darkPalette = {
  page: '#000000',
  card: '#141414',
  field: '#1C1C1E',
  hairline: '#2C2C2E',
  text: '#FFFFFF',
  quiet: '#8E8E93',
  accentFill: '#30D158',
  onAccent: '#000000',
  accent: '#30D158',
  /** Background of the actor's own lines. */
  accentSurface: '#07190B',
  /** Background of icon tiles and selected chips. */
  accentTile: '#17291B',
  warning: '#FF9F0A',
  warningFill: '#FF9F0A',
  warningSurface: '#241703',
  danger: '#F85149',
  dangerFill: '#F85149',
  dangerSurface: '#260D0C',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export type Palette = typeof darkPalette;

export const lightPalette: Palette = {
  ...darkPalette,
  page: '#F5F5F7',
  card: '#FFFFFF',
  field: '#E8E8ED',
  hairline: '#D1D1D6',
  text: '#1C1C1E',
  quiet: '#636366',
  accent: '#17722F',
  accentSurface: '#E1F4E6',
  accentTile: '#E4F8E9',
  warning: '#9A5B00',
  warningSurface: '#FFF3DF',
  danger: '#C9252D',
  dangerSurface: '#FDECEC',
  scrim: 'rgba(0, 0, 0, 0.4)',
};
