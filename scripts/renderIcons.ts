import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromium } from '../tests/e2e/support/findChromium';

const IMAGE_SIZE_PX = 1024;
const LIGHT_COLORS = '--body-color: #a8540e; --needle-color: #2e2a26';
const DARK_COLORS = '--body-color: #e08d3f; --needle-color: #e6e4dc';
/** Android masks an adaptive icon; only its central circle of 66/108 is always visible. */
const ADAPTIVE_SCALE = 'scale: 0.6';

const LOGO_STYLES_BY_FILE_NAME = {
  'icon.png': `${DARK_COLORS}; background: linear-gradient(#2b2927, #151313)`,
  'adaptive-icon.png': `${DARK_COLORS}; ${ADAPTIVE_SCALE}`,
  'monochrome-icon.png': `--body-color: white; --needle-color: white; ${ADAPTIVE_SCALE}`,
  'splash-light.png': LIGHT_COLORS,
  'splash-dark.png': DARK_COLORS,
};

async function renderIcons(): Promise<void> {
  const logoSvg = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
  for (const [fileName, logoStyle] of Object.entries(LOGO_STYLES_BY_FILE_NAME)) {
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block; ${logoStyle} }</style>${logoSvg}`,
    );
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
