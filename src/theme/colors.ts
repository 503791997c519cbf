export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F7F3FB',
  surface: '#FEFBFF',
  input: '#EFE8F6',
  border: '#DED2EA',
  accent: '#7652A6',
  /** The lighter end of a primary button's gradient. */
  accentHighlight: '#8564B2',
  /** The background of secondary buttons, chips and selected rows. */
  accentSoft: '#E9E1F2',
  onAccent: '#FFFFFF',
  /** The tinted end of a header card's gradient. */
  headerTint: '#E2D8EE',
  text: '#231A33',
  textSecondary: '#675C78',
  gold: '#855E14',
  goldSoft: '#FCEFD9',
  danger: '#B3372B',
  dangerSoft: '#FAE7E5',
  shadow: 'rgba(118, 82, 166, 0.12)',
};

export type Colors = typeof LIGHT_COLORS;

const DARK_COLORS: Colors = {
  background: '#100D16',
  surface: '#191421',
  input: '#231C2D',
  border: '#30273B',
  accent: '#BFA1F2',
  accentHighlight: '#CBB2F5',
  accentSoft: '#2E253E',
  onAccent: '#1B1228',
  headerTint: '#2A1E3A',
  text: '#F6F1FC',
  textSecondary: '#ABA0BC',
  gold: '#DDBB72',
  goldSoft: '#3D3226',
  danger: '#F2917F',
  dangerSoft: '#3A2228',
  shadow: 'rgba(0, 0, 0, 0.35)',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** The night sky, from top to bottom. It is the same in both colour schemes. */
export const NIGHT_GRADIENT = ['#1B1238', '#3B2670', '#69459F'] as const;

/** The colours of everything that is drawn on `NIGHT_GRADIENT`. */
export const NIGHT_COLORS: Colors = {
  ...DARK_COLORS,
  background: NIGHT_GRADIENT[0],
  surface: 'rgba(255, 255, 255, 0.1)',
  border: 'rgba(255, 255, 255, 0.2)',
  accent: '#FFD76E',
  accentHighlight: '#FFDE87',
  accentSoft: 'rgba(255, 255, 255, 0.12)',
  onAccent: '#2A1B4D',
  text: '#FFFFFF',
  textSecondary: '#E4DAF7',
  gold: '#FFD76E',
};
