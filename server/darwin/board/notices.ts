import { compile } from 'html-to-text';

const HEADINGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];

const toText = compile({
  wordwrap: false,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    ...['img', 'script', 'style'].map((selector) => ({
      selector,
      format: 'skip',
    })),
    ...HEADINGS.map((selector) => ({ selector, format: 'block' })),
  ],
});

/** A station's messages as plain text, each on one line and none repeated. */
export function toNotices(messages: string[]): string[] {
  const notices = messages.map((html) =>
    // Twice, because the markup sometimes arrives escaped.
    toText(toText(html)).replace(/\s+/g, ' ').trim(),
  );
  return [...new Set(notices)].filter(Boolean);
}
