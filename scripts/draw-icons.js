// Redraws the committed icons: node scripts/draw-icons.js
import path from 'node:path';
import sharp from 'sharp';

import {ROOT} from './lib/run.js';

const ACCENT = '#D33390';
const WHITE = '#FFFFFF';

/** A mug that is also a speech bubble, in a box of 100 around the origin. White is ink. */
const MARK = `
  <path fill="white" d="M-38-20H22a6 6 0 0 1 6 6V14A22 22 0 0 1 6 36H-22L-39.5 48.5Q-44 51-44 46V-14a6 6 0 0 1 6-6Z"/>
  <g fill="none" stroke="white" stroke-linecap="round">
    <path stroke-width="8" d="M26-7h7a12.5 12.5 0 0 1 0 25h-9"/>
    <path stroke-width="6" d="M-18-30c-7-7 6-10 0-17M3-30c-7-7 6-10 0-17"/>
  </g>
  ${[-25, -8, 9].map(x => `<circle cx="${x}" cy="7" r="5.5"/>`).join('')}`;

/**
 * `share` is how much of the picture the mark spans; `ground` is the corner radius of a pink tile behind it.
 * @type {{file: string, size: number, share: number, ground?: number, ink?: string}[]}
 */
const PICTURES = [
  {file: 'assets/icon.png', size: 1024, share: 0.6, ground: 0},
  // A launcher may crop all but the middle 61%.
  {file: 'assets/adaptive-icon.png', size: 432, share: 0.42},
  {file: 'assets/notification-icon.png', size: 96, share: 0.88},
  {file: 'assets/splash.png', size: 640, share: 0.7, ink: ACCENT},
  {file: 'assets/favicon.png', size: 48, share: 0.72, ground: 22},
  {file: 'public/icon.png', size: 512, share: 0.56, ground: 0},
];

for (const {file, size, share, ground, ink = WHITE} of PICTURES) {
  const square = 'x="-50" y="-50" width="100" height="100"';
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-50 -50 100 100">
      <mask id="mark"><g transform="scale(${share})">${MARK}</g></mask>
      ${ground === undefined ? '' : `<rect ${square} rx="${ground}" fill="${ACCENT}"/>`}
      <rect ${square} fill="${ink}" mask="url(#mark)"/>
    </svg>`;
  await sharp(Buffer.from(svg))
    .png({compressionLevel: 9})
    .toFile(path.join(ROOT, 'app', file));
}
