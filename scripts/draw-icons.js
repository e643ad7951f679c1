// Draws the icon and splash: a cube's face whose middle column is a microphone.
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { findBrowser } from './find-browser.js';
import { ROOT } from './run.js';

const INK = '#0A0A0A';
const PAPER = '#FAFAFA';
const GREEN = '#22C58B';

/** The mark is 100 units wide, and takes `share` of the picture. */
function picture({ share, ground = 'none', tiles = PAPER, microphone = GREEN }) {
  const side = 100 / share;
  const from = (100 - side) / 2;
  const squares = [0, 71].flatMap((x) =>
    [0, 35.5, 71].map((y) => `<rect x="${x}" y="${y}" width="29" height="29" rx="6"/>`),
  );
  return `<svg viewBox="${from} ${from} ${side} ${side}" style="display:block;background:${ground}">
    <g fill="${tiles}">${squares.join('')}</g>
    <g fill="${microphone}">
      <rect x="35.5" width="29" height="64.5" rx="14.5"/>
      <rect x="46" y="71" width="8" height="27" rx="4"/>
      <rect x="35.5" y="92" width="29" height="8" rx="4"/>
    </g>
  </svg>`;
}

const PICTURES = [
  ['assets/icon.png', 1024, { share: 0.62, ground: INK }],
  ['assets/icon-foreground.png', 1024, { share: 0.42 }],
  ['assets/icon-monochrome.png', 1024, { share: 0.42, microphone: PAPER }],
  ['assets/splash-light.png', 512, { share: 0.66, tiles: INK }],
  ['assets/splash-dark.png', 512, { share: 0.66 }],
  ['public/icon-192.png', 192, { share: 0.66, ground: INK }],
  ['public/icon-512.png', 512, { share: 0.56, ground: INK }],
];

const browser = await chromium.launch({ executablePath: findBrowser() });
for (const [file, size, look] of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin:0">${picture(look)}</body>`);
  await page.screenshot({ path: join(ROOT, 'apps/mobile', file), omitBackground: !look.ground });
}
await browser.close();
