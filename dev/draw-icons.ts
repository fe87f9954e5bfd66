// Redraws the pictures in assets/. Run it with `npx tsx dev/draw-icons.ts`.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { getChromiumOptions } from '../test/support/chromium';

const BLACK = '#0A0A0B';
const AMBER = '#FFB000';
const BRIGHT = '#FFF1CF';

/** An oncoming train on the sign's matrix: `#` is lit and `o` is a headlamp. */
const TRAIN = [
  '..#####..',
  '.#######.',
  '##.....##',
  '#.......#',
  '#.......#',
  '#########',
  '#o#####o#',
  '#########',
  '.#######.',
  '..#...#..',
  '.#.....#.',
];

type Inks = Partial<Record<string, string>>;
const LIT: Inks = { '#': AMBER, o: BRIGHT };
const MATRIX: Inks = { ...LIT, '.': '#1B1813' };

/** The train in the middle of a square that is `span` dots across. */
function dots(span: number, inks: Inks, radius = 0.43): string {
  const reach = Math.ceil(span / 2);
  const steps = Array.from({ length: reach * 2 + 1 }, (_, i) => i - reach);
  const circles = steps.flatMap((y) =>
    steps.map((x) => {
      const ink = inks[TRAIN[y + 5]?.[x + 4] ?? '.'] ?? 'none';
      return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${ink}"/>`;
    }),
  );
  const box = [-span / 2, -span / 2, span, span].join(' ');
  return `<svg viewBox="${box}" display="block">${circles.join('')}</svg>`;
}

function onBlack(html: string, corner = '0'): string {
  return `<div style="height:100vh;background:${BLACK};border-radius:${corner}">${html}</div>`;
}

function fontFace(family: string, file: string): string {
  const font = readFileSync(require.resolve(`@expo-google-fonts/${file}`));
  return `@font-face{font-family:${family};src:url(data:font/ttf;base64,${font.toString('base64')})}`;
}

const widget = `<style>
  ${fontFace('Sign', 'bitcount-prop-single/500Medium/BitcountPropSingle_500Medium.ttf')}
  ${fontFace('Title', 'inter/600SemiBold/Inter_600SemiBold.ttf')}
  ${fontFace('Text', 'inter/400Regular/Inter_400Regular.ttf')}
  header{display:flex;justify-content:space-between;padding:0 16px;font:15px/38px Title;color:#FFF}
  small{font:12px/38px Text;color:#A1A1A8}
  p{display:grid;grid-template-columns:56px 1fr auto 30px;margin:0 8px 3px;padding:0 8px;
    border-radius:8px;background:#151412;font:16px/38px Sign;color:${AMBER}}
  p :last-child{text-align:right}
</style>
<header>Reading<small>Updated 07:58</small></header>
<p><a>08:02</a><a>Paddington</a><a style="color:#C98B06">On time</a><a>10</a></p>
<p><a>08:04</a><a>Oxford</a><a style="color:${BRIGHT}">Exp 08:14</a><a>9</a></p>
<p><a>08:09</a><a>Waterloo</a><a style="color:#C98B06">On time</a><a>5</a></p>`;

// Android may mask all but the middle 66 of an adaptive icon's 108 units.
const ADAPTIVE_SPAN = 23;

const pictures = [
  { name: 'icon', width: 1024, html: onBlack(dots(15, MATRIX)) },
  { name: 'adaptive-icon', width: 1024, html: dots(ADAPTIVE_SPAN, MATRIX) },
  {
    name: 'monochrome-icon',
    width: 1024,
    html: dots(ADAPTIVE_SPAN, { '#': '#FFF' }),
  },
  { name: 'splash', width: 1024, html: dots(13, LIT) },
  // At this size the dots have to touch, or they blur to brown.
  { name: 'favicon', width: 48, html: onBlack(dots(14, LIT, 0.6), '22%') },
  {
    name: 'widget-preview',
    width: 720,
    height: 332,
    html: onBlack(`<div style="zoom:2">${widget}</div>`, '40px'),
  },
];

async function draw(): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  for (const { name, width, height = width, html } of pictures) {
    const page = await browser.newPage({ viewport: { width, height } });
    await page.setContent(`<!doctype html><body style="margin:0">${html}`);
    await page.screenshot({
      path: path.join(__dirname, '../assets', `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void draw();
