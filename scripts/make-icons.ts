// Writes assets/images. Usage: npx tsx scripts/make-icons.ts
import path from 'node:path';

import { chromium } from '@playwright/test';

import { accents, color } from '@/constants/theme';

const BLUE = accents.blue.solid;
const WHITE = color.onSolid;

type Picture = {
  pixels: number;
  /** The share of the picture's width that the mark's 100-unit box takes. */
  scale: number;
  ink: string;
  tile?: { cornerRadius: number };
  /** Thicker lines, which still read at the size of a status bar or a browser tab. */
  bold?: boolean;
};

const PICTURES: Record<string, Picture> = {
  // iOS rounds the corners itself.
  icon: { pixels: 1024, scale: 0.7, ink: WHITE, tile: { cornerRadius: 0 } },
  // An Android launcher may crop all but the middle 66 of 108 units.
  'adaptive-icon': { pixels: 1024, scale: 0.46, ink: WHITE },
  // Android tints a notification icon, and reads only its transparency.
  'notification-icon': { pixels: 96, scale: 0.96, ink: WHITE, bold: true },
  // Android crops the splash picture to a circle.
  splash: { pixels: 1024, scale: 0.84, ink: BLUE },
  favicon: { pixels: 96, scale: 0.8, ink: WHITE, tile: { cornerRadius: 22 }, bold: true },
};

/** A frost crystal over a wave. */
function mark({ ink, bold }: Picture): string {
  const arms = [0, 60, 120, 180, 240, 300].map(
    (angle) => `<path transform="rotate(${angle})" d="M0 0V-35M-8.5 -29L0 -20.5L8.5 -29"/>`,
  );
  return `<g fill="none" stroke="${ink}" stroke-width="${bold ? 6.5 : 5.2}"
    stroke-linecap="round" stroke-linejoin="round">
    <g transform="translate(50 39)">${arms.join('')}</g>
    <path d="M14 88q9 -9 18 0t18 0t18 0t18 0"/>
  </g>`;
}

function svg(picture: Picture): string {
  const { pixels, scale, tile } = picture;
  const margin = 50 * (1 - scale);
  return `<svg width="${pixels}" height="${pixels}" viewBox="0 0 100 100" style="display: block">
    ${tile ? `<rect width="100" height="100" rx="${tile.cornerRadius}" fill="${BLUE}"/>` : ''}
    <g transform="translate(${margin} ${margin}) scale(${scale})">${mark(picture)}</g>
  </svg>`;
}

async function main(): Promise<void> {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM });
  try {
    const page = await browser.newPage();
    for (const [name, picture] of Object.entries(PICTURES)) {
      await page.setContent(svg(picture));
      const file = path.join(__dirname, `../assets/images/${name}.png`);
      await page.locator('svg').screenshot({ path: file, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void main();
