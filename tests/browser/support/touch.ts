import type { Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}
type Touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...fingers: Point[]) => Promise<void>;

/** Real touches, which Playwright itself offers only as taps. */
export async function touchScreenOf(page: Page): Promise<Touch> {
  const session = await page.context().newCDPSession(page);
  return async (type, ...touchPoints) => {
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  };
}

export async function middleOf(locator: Locator): Promise<Point> {
  const { x = 0, y = 0, width = 0, height = 0 } = (await locator.boundingBox()) ?? {};
  return { x: x + width / 2, y: y + height / 2 };
}
