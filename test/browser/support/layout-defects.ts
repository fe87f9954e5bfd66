import type { Page } from '@playwright/test';

/**
 * Runs in the page. Measures each word of the top screen, except in marquees
 * and ellipsized lines, which overflow by design.
 */
function measureWords() {
  const root =
    document.querySelector('[role=dialog]') ?? document.querySelector('main');
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const clipElements = [...root.querySelectorAll('*')].filter(
    (element) => getComputedStyle(element).overflowX !== 'visible',
  );
  const words = [];
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const parent = node.parentElement;
    if (!parent.checkVisibility({ opacityProperty: true })) continue;
    if (parent.closest('[data-testid=marquee]')) continue;
    if (getComputedStyle(parent).textOverflow === 'ellipsis') continue;
    const clipIndex = clipElements.findLastIndex((element) =>
      element.contains(node),
    );
    const clipBox = (clipElements[clipIndex] ?? root)
      .getBoundingClientRect()
      .toJSON();
    // A line may break after a hyphen, so a hyphen also ends a word.
    for (const match of node.textContent.matchAll(/[^\s-]+/g)) {
      const range = document.createRange();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const boxes = [...range.getClientRects()].filter(
        ({ width }) => width > 0,
      );
      if (boxes.length === 0) continue;
      words.push({
        text: match[0],
        box: boxes[0].toJSON(),
        lineCount: boxes.length,
        clipIndex,
        clipBox,
      });
    }
  }
  return words;
}

// Font boxes of adjacent lines overlap by a few pixels where glyphs do not.
const OVERLAP_TOLERANCE = { x: 1, y: 6 };

function isOverlapping({ box: a }, { box: b }) {
  const width = Math.min(a.right, b.right) - Math.max(a.left, b.left);
  const height = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
  return width > OVERLAP_TOLERANCE.x && height > OVERLAP_TOLERANCE.y;
}

/** Lists each word that is clipped, split across lines or overlapped. */
export async function findLayoutDefects(page: Page) {
  await page.evaluate(() => document.fonts.ready);
  const words = await page.evaluate(measureWords);
  const defects = [];
  for (const [index, word] of words.entries()) {
    const { text, box, clipBox } = word;
    if (box.left < clipBox.left - 1 || box.right > clipBox.right + 1) {
      defects.push(`"${text}" is clipped`);
    }
    if (word.lineCount > 1 && !text.startsWith('app://')) {
      defects.push(`"${text}" is split across lines`);
    }
    for (const other of words.slice(index + 1)) {
      if (other.clipIndex === word.clipIndex && isOverlapping(word, other)) {
        defects.push(`"${text}" overlaps "${other.text}"`);
      }
    }
  }
  return defects;
}
