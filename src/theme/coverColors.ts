export interface CoverColors {
  /** Dark enough for white text, in both schemes. */
  sky: string;
  far: string;
  near: string;
  ground: string;
  light: string;
  accent: string;
}

/** The colours in the order of `CoverColors`. */
function colouring(list: string): CoverColors {
  const [sky = '', far = '', near = '', ground = '', light = '', accent = ''] = list.split(' ');
  return { sky, far, near, ground, light, accent };
}

const colourings = (...lists: string[]) => lists.map(colouring);

/** Each motif has at least two, so that cards beside each other differ even where their motif is the same. */
export const COVER_COLORS = {
  city: colourings(
    '#C8480E #A63609 #7C2508 #471506 #FFC56B #FFE9C7',
    '#3D5A80 #30496A #243853 #142133 #FFE2A8 #FF7A33',
    '#7A3E78 #632F62 #4A2249 #2B122B #FFCB8F #FFE9C7',
  ),
  night: colourings(
    '#1D2547 #2C3763 #3B4575 #0A0D1D #FFF1C2 #FFD166',
    '#2B1B40 #402B5C #533B6E #120A1E #FFF1C2 #FFB070',
  ),
  coast: colourings(
    '#1470A8 #0E5A8C #1E9BC4 #0A3350 #F4FAFF #E8503A',
    '#B8402F #8E3440 #3A6E96 #2A1A2E #FFF0DC #22406B',
  ),
  river: colourings(
    '#0F7671 #0B5E5A #46B5C4 #0A3F36 #E3FAF6 #FF8A4C',
    '#55589E #44478A #7FA8E0 #22305A #EAF1FF #FFD166',
  ),
  lake: colourings(
    '#2263AE #173F7A #3D8BD4 #0A213F #F4FAFF #BFE1FF',
    '#94457A #5A2F66 #C9709A #2A1534 #FFEDE4 #FFD1B0',
  ),
  forest: colourings(
    '#1C7A55 #146043 #0D4631 #07291D #F4E39A #D9C48A',
    '#47762A #345C1F #244316 #14270D #FFE08A #E6CF94',
  ),
  mountain: colourings(
    '#3A7568 #2A5A54 #1A3D3A #0C2220 #FFE9B8 #FFB070',
    '#A3562A #824326 #55301F #2C1810 #FFD98A #FFE9C7',
  ),
  snow: colourings(
    '#4A6C96 #3A577D #1C3350 #14243A #FFFFFF #C4D8F0',
    '#5D5F96 #4A4C7D #24264A #171833 #FFF8FA #D6CFEE',
  ),
  fields: colourings(
    '#2B78A0 #3F8A5A #6FA83F #1E4524 #F6FBFF #E9D14F',
    '#A85A14 #7F5A1E #A8892B #3A2A0C #FFEFD0 #F2CB5A',
  ),
  blossom: colourings(
    '#B03A6E #932E5B #742347 #3F1027 #FFF0F5 #FFB3CF',
    '#3A6FB0 #4F8A7A #3A6E52 #26302E #FFF0F5 #FFB3CF',
  ),
  autumn: colourings(
    '#8A3B22 #73301B #592413 #2E1109 #FFC94D #F0652E',
    '#2F6678 #7A6A2E #574A1E #2A2110 #FFE48A #F2B32E',
  ),
  castle: colourings(
    '#34478F #283673 #56608C #0F1533 #F4F1E8 #FFD166',
    '#5A3C8A #462D6F #6F5F8C #1B1030 #FFF3E6 #FFD166',
  ),
  track: colourings(
    '#13718F #0E5973 #2F8A4F #062836 #FFF6EC #C9502F',
    '#3E4A5E #2D3748 #2F8A4F #141A24 #F4FAFF #2F6FD0',
  ),
  sash: colourings(
    '#A82448 #881A39 #641129 #3A0918 #FFD1B0 #FFD166',
    '#4B3C9E #3B2E82 #2A2060 #171138 #FFD166 #FFD1B0',
  ),
  hall: colourings(
    '#8E2A66 #721F51 #53153B #300B22 #FFEBD6 #C24300',
    '#2E6A6E #235457 #183C3F #0C2325 #FFF6E0 #C24300',
  ),
};
export type CoverMotif = keyof typeof COVER_COLORS;

export const COVER_SHADE = 'rgba(0, 0, 0, 0.55)';
