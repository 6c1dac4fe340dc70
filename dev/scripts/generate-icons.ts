// Renders the classic plank figure into the icon and splash images in assets/images.

import { lightColors } from '@/lib/theme/colors';
import { FIGURE_HEAD_RADIUS, figureShapes } from '@/lib/theme/figures';
import { chromium } from '@playwright/test';

import { findChromium } from './chromium';

/** The centre of the figure's bounding box, in its own coordinates. */
const FIGURE_CENTER = { x: 83, y: 52 };

/** viewSize is the image's side in figure coordinates, so a larger value shrinks the figure. */
const IMAGES = [
  { name: 'icon', pixels: 1024, viewSize: 172, background: lightColors.primary },
  // Android masks these two to a circle of about two thirds of the side.
  { name: 'adaptive-icon', pixels: 1024, viewSize: 256, background: 'none' },
  { name: 'splash', pixels: 1024, viewSize: 176, background: 'none' },
  { name: 'notification-icon', pixels: 96, viewSize: 146, background: 'none' },
];

function renderSvg(viewSize: number, background: string): string {
  const { head, strokes } = figureShapes.classic;
  const viewBox = [
    FIGURE_CENTER.x - viewSize / 2,
    FIGURE_CENTER.y - viewSize / 2,
    viewSize,
    viewSize,
  ];
  const paths = strokes.map(
    ({ path, width, opacity = 1 }) =>
      `<path d="${path}" stroke-width="${width}" opacity="${opacity}"/>`,
  );
  return `<svg viewBox="${viewBox.join(' ')}" style="position:fixed;inset:0;background:${background}">
    <g fill="none" stroke="white" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</g>
    <circle cx="${head.x}" cy="${head.y}" r="${FIGURE_HEAD_RADIUS}" fill="white"/>
  </svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, pixels, viewSize, background } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    await page.setContent(renderSvg(viewSize, background));
    await page.screenshot({
      path: `assets/images/${name}.png`,
      omitBackground: background === 'none',
    });
  }
  await browser.close();
}

void generateIcons();
