import type { Locator } from '@playwright/test';

const STEP_COUNT = 10;

/** Drags from the centre of target. A negative distance moves to the left. */
export async function swipeHorizontally(target: Locator, distance: number): Promise<void> {
  await target.hover();
  const box = await target.boundingBox();
  if (!box) {
    throw new Error(`swipeHorizontally: target=${target} has no bounding box`);
  }
  const { mouse } = target.page();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + distance, box.y + box.height / 2, { steps: STEP_COUNT });
  await mouse.up();
}
