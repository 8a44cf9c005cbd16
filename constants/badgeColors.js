/** The same in both colour schemes; each is dark enough for `BADGE_GLYPH_COLOR`. */
export const BADGE_COLORS = {
  indigo: '#5546D6',
  blue: '#2F7BD1',
  magenta: '#B23A8C',
  violet: '#8347C9',
  orange: '#CF6A14',
  teal: '#0F8594',
  green: '#19805A',
  gold: '#B07A0C',
};

export const BADGE_GLYPH_COLOR = '#FFFFFF';
