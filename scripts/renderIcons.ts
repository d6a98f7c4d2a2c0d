/** Draws the app icon, the splash image and the Android icons into `assets/`. */
import { chromium } from '@playwright/test';
import { colors } from '@/theme/tokens';
import { findChromium } from './findChromium';

const CRESCENT = 'M500 205a190 190 0 1 0 200 250a158 158 0 0 1 -200 -250z';
const CURVE =
  'M170 810c50 0 55 -62 105 -62s55 62 105 62s60 -104 115 -104s60 104 115 104s62 -150 122 -150s62 150 122 150';

function drawMark(moonColor: string, curveColor: string, scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
    <path d="${CRESCENT}" fill="${moonColor}"/>
    <path d="${CURVE}" fill="none" stroke="${curveColor}" stroke-width="28" stroke-linecap="round"/>
  </g>`;
}

const SKY = `<defs>
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="${colors.pageTop}"/><stop offset="1" stop-color="${colors.raised}"/>
  </linearGradient>
  <radialGradient id="dawn" cy="1" r="0.7">
    <stop stop-color="${colors.running}" stop-opacity="0.5"/>
    <stop offset="1" stop-color="${colors.active}" stop-opacity="0"/>
  </radialGradient>
</defs>
<rect width="1024" height="1024" fill="url(#sky)"/><rect width="1024" height="1024" fill="url(#dawn)"/>`;

const IMAGES = [
  { name: 'icon', size: 1024, content: SKY + drawMark(colors.moon, colors.running, 1) },
  { name: 'adaptive-icon', size: 1024, content: drawMark(colors.moon, colors.running, 0.64) },
  { name: 'splash-icon', size: 660, content: drawMark(colors.moon, colors.running, 0.7) },
  { name: 'notification-icon', size: 96, content: drawMark(colors.text, colors.text, 1.3) },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, content } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 1024 1024" style="display:block">${content}</svg></body>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
