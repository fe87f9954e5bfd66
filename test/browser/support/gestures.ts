import type { Locator } from '@playwright/test';

const STEP_COUNT = 12;
const FRAME_MS = 16;

/** Drags a finger from the centre of `target` by `x` and `y` pixels. */
export async function dragByTouch(
  target: Locator,
  { x = 0, y = 0, holdMs = 0 },
) {
  const page = target.page();
  // A trial action waits until `target` has stopped moving.
  await target.hover({ trial: true });
  const box = await target.boundingBox();
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await sendTouch('touchStart', [start]);
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= STEP_COUNT; step++) {
    const progress = step / STEP_COUNT;
    await sendTouch('touchMove', [
      { x: start.x + x * progress, y: start.y + y * progress },
    ]);
    await page.waitForTimeout(FRAME_MS);
  }
  await sendTouch('touchEnd', []);
}
