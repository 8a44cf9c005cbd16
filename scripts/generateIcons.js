/** Draws the images in assets/ from the colour tokens. Run `node scripts/generateIcons.js`. */
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { dark, light } = require('../constants/colors.json');

const FAR_HILL = 'M-256 720C-80 640 60 548 230 560C440 575 600 760 1280 800V1280H-256Z';
const NEAR_HILL =
  'M-256 900C0 900 180 860 380 780C540 716 660 650 820 654C980 658 1120 740 1280 780V1280H-256Z';
const SUN = 'cx="512" cy="512"';

/** The scene fills 0 to 1024 and continues 256 further, for the adaptive icon's bleed. */
const VIEW_BOX = '0 0 1024 1024';
const ADAPTIVE_VIEW_BOX = '-256 -256 1536 1536';

function drawSky({ skyTop, skyBottom }) {
  return `
    <linearGradient id="sky" gradientUnits="userSpaceOnUse" x1="0" y1="0" x2="0" y2="620">
      <stop stop-color="${skyTop}"/><stop offset="1" stop-color="${skyBottom}"/>
    </linearGradient>
    <rect x="-256" y="-256" width="1536" height="1536" fill="url(#sky)"/>`;
}

function drawLandscape(palette) {
  const isLight = palette === light;
  const halo = isLight
    ? `fill="${light.card}" opacity="0.32"`
    : `fill="${dark.accent}" opacity="0.12"`;
  return `
    <circle ${SUN} r="370" ${halo}/>
    <circle ${SUN} r="295" ${halo}/>
    <circle ${SUN} r="220" fill="${palette.accent}"/>
    <path d="${FAR_HILL}" fill="${isLight ? light.hillNear : light.primary}"/>
    <path d="${NEAR_HILL}" fill="${isLight ? light.primary : dark.hillFar}"/>`;
}

function drawScene(palette) {
  return drawSky(palette) + drawLandscape(palette);
}

function clipToCircle(content) {
  return `
    <clipPath id="circle"><circle cx="512" cy="512" r="512"/></clipPath>
    <g clip-path="url(#circle)">${content}</g>`;
}

/** Android uses only the alpha channel of this image, so gaps separate the shapes. */
function drawSilhouette() {
  const rays = [-70, -35, 0, 35, 70].map(
    (angle) => `<path d="M512 210V120" transform="rotate(${angle} 512 512)"/>`,
  );
  const hills = [FAR_HILL, NEAR_HILL].map(
    (hill) =>
      `<path d="${hill}" fill="white" stroke="black" stroke-width="96" paint-order="stroke"/>`,
  );
  return `
    <mask id="silhouette">
      <circle ${SUN} r="210" fill="white"/>
      <g stroke="white" stroke-width="64" stroke-linecap="round">${rays.join('')}</g>
      <g transform="translate(0 40)">${hills.join('')}</g>
    </mask>
    <circle cx="512" cy="512" r="470" fill="white" mask="url(#silhouette)"/>`;
}

const IMAGES = [
  { name: 'icon', content: drawScene(light) },
  { name: 'icon-dark', content: drawScene(dark) },
  { name: 'adaptive-icon-background', content: drawSky(light), viewBox: ADAPTIVE_VIEW_BOX },
  { name: 'adaptive-icon-foreground', content: drawLandscape(light), viewBox: ADAPTIVE_VIEW_BOX },
  { name: 'adaptive-icon-monochrome', content: drawSilhouette(), viewBox: '-512 -512 2048 2048' },
  { name: 'notification-icon', content: drawSilhouette(), size: 96 },
  { name: 'splash', content: clipToCircle(drawScene(light)) },
  { name: 'splash-dark', content: clipToCircle(drawScene(dark)) },
];

async function renderImage(page, { name, content, viewBox = VIEW_BOX, size = 1024 }) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(
    `<svg viewBox="${viewBox}" style="position: fixed; inset: 0; width: 100%">${content}</svg>`,
  );
  await page.screenshot({
    path: path.join(__dirname, '../assets', `${name}.png`),
    omitBackground: true,
  });
}

async function generateIcons() {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
  });
  try {
    const page = await browser.newPage();
    for (const image of IMAGES) await renderImage(page, image);
  } finally {
    await browser.close();
  }
}

generateIcons();
