export interface CoverColors {
  /** Dark enough for white text, in both schemes. */
  sky: string;
  far: string;
  near: string;
  ground: string;
  sun: string;
}

const scene = (sky: string, far: string, near: string, ground: string, sun: string): CoverColors => ({
  sky,
  far,
  near,
  ground,
  sun,
});

/** A few neighbouring colourings of each hue, so that cards of one kind differ. */
export const COVER_HUES = {
  ember: [
    scene('#C8480E', '#A63609', '#7C2508', '#471506', '#FFC56B'),
    scene('#B8352A', '#95261F', '#6E1A19', '#3E0F10', '#FFB070'),
    scene('#AD5A0A', '#8C4407', '#663006', '#3A1B05', '#FFD98A'),
  ],
  forest: [
    scene('#1C7A55', '#146043', '#0D4631', '#07291D', '#F4E39A'),
    scene('#47762A', '#345C1F', '#244316', '#14270D', '#FFE08A'),
  ],
  indigo: [
    scene('#34478F', '#283673', '#1B2554', '#0F1533', '#FFD166'),
    scene('#5A3C8A', '#462D6F', '#311E51', '#1B1030', '#FFC9A3'),
  ],
  crimson: [
    scene('#A82448', '#881A39', '#641129', '#3A0918', '#FFD1B0'),
    scene('#8E2A66', '#721F51', '#53153B', '#300B22', '#FFCB8F'),
  ],
  sea: [
    scene('#13718F', '#0E5973', '#0A4257', '#062836', '#FFE2A8'),
    scene('#2263AE', '#1A4E8D', '#123868', '#0A213F', '#FFD9B0'),
    scene('#0F7671', '#0B5E5A', '#084543', '#052A29', '#FFE9B8'),
  ],
  night: [scene('#1D2547', '#2C3763', '#151B36', '#0A0D1D', '#FFF1C2')],
} satisfies Record<string, [CoverColors, ...CoverColors[]]>;

export const COVER_SHADE = 'rgba(0, 0, 0, 0.55)';
