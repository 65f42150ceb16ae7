const light = {
  background: '#F6F2EA',
  surface: '#FFFDF8',
  sunken: '#ECE6D9',
  line: '#DDD5C5',
  ink: '#221F1A',
  muted: '#655E52',
  accent: '#1F5C4D',
  onAccent: '#FFFFFF',
  accentSoft: '#DFECE5',
  /** Scripture references, and nothing else. */
  reference: '#8A3B1C',
  referenceGround: '#F7E7DA',
  highlight: '#F9E9A0',
  danger: '#A8261C',
  dangerSoft: '#F9E3DF',
  scrim: 'rgba(34, 31, 26, 0.42)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  background: '#141614',
  surface: '#1D201D',
  sunken: '#292D29',
  line: '#363B36',
  ink: '#ECE8DF',
  muted: '#A9A99D',
  accent: '#86CDB4',
  onAccent: '#0C241C',
  accentSoft: '#22382F',
  reference: '#F0B08A',
  referenceGround: '#3A2A20',
  highlight: '#443C14',
  danger: '#FF9C90',
  dangerSoft: '#3D211E',
  scrim: 'rgba(0, 0, 0, 0.62)',
};

export const palettes = { light, dark };
