/** Renders the app icon, the Android adaptive icon and the splash image from the brand mark. */
import path from 'node:path';

import { chromium } from '@playwright/test';

import { silhouette } from '../apps/mobile/src/theme/silhouette';
import { colors } from '../apps/mobile/src/theme/tokens';
import { findChromium } from '../e2e/support/chromium';

const IMAGE_SIZE = 1024;
const OUTPUT_DIRECTORY = path.join(__dirname, '../apps/mobile/assets');

// `scale` is the mark's share of the image. Android's safe zone is the central 61%.
const IMAGES = [
  { fileName: 'icon.png', scale: 0.68, background: colors.page },
  { fileName: 'adaptive-icon.png', scale: 0.46, background: 'transparent' },
  { fileName: 'splash-icon.png', scale: 0.72, background: 'transparent' },
];

/** The question mark is cut out of the figure, so that the image also works in monochrome. */
function renderMarkup(scale: number, background: string): string {
  const { viewBoxSize, figurePath, questionPath, questionStrokeWidth } = silhouette;
  return `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
    <svg width="${IMAGE_SIZE * scale}" viewBox="0 0 ${viewBoxSize} ${viewBoxSize}">
      <mask id="mark">
        <path d="${figurePath}" fill="white"/>
        <path d="${questionPath}" fill="none" stroke="black" stroke-width="${questionStrokeWidth}" stroke-linecap="round"/>
      </mask>
      <rect width="100%" height="100%" fill="${colors.accent}" mask="url(#mark)"/>
    </svg>
  </body>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { fileName, scale, background } of IMAGES) {
    await page.setContent(renderMarkup(scale, background));
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
