import type { TextStyle } from 'react-native';

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 6, md: 12, lg: 18, round: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TARGET = 48;
/** Fills a phone, and stays a readable width in the middle of a tablet. */
export const column = { width: '100%', maxWidth: 680, alignSelf: 'center' } as const;

export const DISPLAY_FONT = 'Fraunces';

export const typeScale = {
  figure: { fontFamily: DISPLAY_FONT, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: DISPLAY_FONT, fontSize: 26, lineHeight: 33 },
  heading: { fontFamily: DISPLAY_FONT, fontSize: 19, lineHeight: 26 },
  lead: { fontSize: 20, lineHeight: 27, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 19 },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;
