import { useState } from 'react';

const USUAL_FONT_SIZE = 16;

/** A browser's text size setting shows in the page's own font size. */
export function useFontScale(): number {
  const [fontSize] = useState(
    () => getComputedStyle(document.documentElement).fontSize,
  );
  return parseFloat(fontSize) / USUAL_FONT_SIZE;
}
