// Redraws assets/icons: a name tag with a label, a slash and a name.
import { chromium } from '@playwright/test';
import tokens from '../src/design-system/tokens.json';
import { executablePath } from './chromium';

const { theme } = tokens;

const tag = (body: string, label: string, name: string) => `
  <g transform="rotate(-12)" stroke-linecap="round" stroke-linejoin="round">
    <path d="M-17-14H24V14H-17L-27 0Z" fill="${body}" stroke="${body}" stroke-width="6"/>
    <circle cx="-20" r="2.4" fill="${name}"/>
    <path d="M-12 0H-6M3-7-1 7" stroke="${label}" stroke-width="3.6"/>
    <path d="M8 0H20" stroke="${name}" stroke-width="3.6"/>
  </g>`;
const mark = tag(theme.ink, theme.brassOnInk, theme.paper);
const onPaper = `<rect x="-50" y="-50" width="100" height="100" fill="${theme.paper}"/><g transform="scale(1.3)">${mark}</g>`;
const cutOut = `<mask id="m">${tag('white', 'black', 'black')}</mask><rect x="-50" y="-50" width="100" height="100" mask="url(#m)"/>`;

const browser = await chromium.launch({ executablePath });
for (const [name, size, drawing] of [
  ['icon', 1024, onPaper],
  ['favicon', 48, onPaper],
  ['mark', 1024, `<g transform="scale(.95)">${mark}</g>`],
  ['monochrome', 1024, `<g transform="scale(.95)">${cutOut}</g>`],
] as const) {
  const page = await browser.newPage({
    viewport: { width: size, height: size },
  });
  await page.setContent(
    `<svg viewBox="-50 -50 100 100" style="position:fixed;inset:0">${drawing}</svg>`,
  );
  await page.screenshot({
    path: `assets/icons/${name}.png`,
    omitBackground: true,
  });
}
await browser.close();
