// Draws the app's mark, a race bib with two forward chevrons, and writes each size to assets.
import { writeFile } from 'node:fs/promises';
import { Resvg } from '@resvg/resvg-js';

const ORANGE = '#FF7A33';
const INK = '#111111';

/** The pin holes and chevrons are cut out, so the mark also serves as a one-colour icon. */
const bib = (fill, scale) => `
  <mask id="cut">
    <rect x="-320" y="-250" width="640" height="500" rx="84" fill="#fff"/>
    ${[-244, 244].flatMap((x) => [-174, 174].map((y) => `<circle cx="${x}" cy="${y}" r="23"/>`)).join('')}
    <path d="M-135 -112 L-27 0 L-135 112 M35 -112 L143 0 L35 112" fill="none" stroke="#000"
      stroke-width="72" stroke-linecap="round" stroke-linejoin="round"/>
  </mask>
  <g transform="translate(512 512) scale(${scale}) rotate(-8)">
    <rect x="-320" y="-250" width="640" height="500" fill="${fill}" mask="url(#cut)"/>
  </g>`;

const ground = (radius) => `<rect width="1024" height="1024" rx="${radius}" fill="${ORANGE}"/>`;

const PICTURES = {
  'icon.png': [1024, ground(0) + bib(INK, 1.05)],
  // Android may crop the adaptive icon to the circle in its middle 61%.
  'adaptive-icon.png': [1024, bib(INK, 0.76)],
  'splash-icon.png': [512, bib(ORANGE, 1.2)],
  'notification-icon.png': [96, bib('#FFFFFF', 1.35)],
  'favicon.png': [64, ground(230) + bib(INK, 1.2)],
};

for (const [name, [size, drawing]] of Object.entries(PICTURES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${drawing}</svg>`;
  const picture = new Resvg(svg, { fitTo: { mode: 'width', value: size }, font: { loadSystemFonts: false } });
  await writeFile(new URL(`../assets/${name}`, import.meta.url), picture.render().asPng());
}
