export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32, page: 40 } as const;
export const CORNER = { tag: 6, thumb: 10, row: 14, card: 18, hero: 24, pill: 999 } as const;

export const GUTTER = SPACE.xxl;
export const TAP_TARGET = 44;
/** In a wide browser window the app is a centred column of this width. */
export const COLUMN_WIDTH = 480;
export const RAIL_CARD_WIDTH = 192;
export const HERO_HEIGHT = 184;
