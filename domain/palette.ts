// The product's colours, shared by the app and the server's pages. LOOK.md gives their uses.

const light = {
  background: '#FAFAFA',
  card: '#FFFFFF',
  surface: '#F1F1F1',
  raised: '#E5E5E5',
  text: '#111111',
  textSecond: '#636363',
  textThird: '#6E6E6E',
  border: '#E5E5E5',
  brand: '#FF7A33',
  onBrand: '#111111',
  brandText: '#C24300',
  success: '#0B7D57',
  error: '#D61212',
  stars: '#D17E00',
  achievement: '#FFD166',
};

export type Palette = typeof light;

const dark: Palette = {
  background: '#050505',
  card: '#121212',
  surface: '#121212',
  raised: '#1E1E1E',
  text: '#F5F5F5',
  textSecond: '#8A8A8A',
  textThird: '#858585',
  border: '#2A2A2A',
  brand: '#FF7A33',
  onBrand: '#111111',
  brandText: '#FF7A33',
  success: '#34D399',
  error: '#F87171',
  stars: '#FFB84D',
  achievement: '#FFD98A',
};

export const PALETTES = { light, dark };
