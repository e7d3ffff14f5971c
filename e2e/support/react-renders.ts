import type { Page } from "@playwright/test";

/** The fields that React DevTools reads to highlight updates. */
interface Fiber {
  readonly type: { readonly name?: string } | null;
  readonly flags: number;
  readonly child: Fiber | null;
  readonly sibling: Fiber | null;
  readonly alternate: Fiber | null;
}

/** Defined by `recordRenders`. */
declare const renderedNames: string[];

/** Reloads the page with a React DevTools hook that records the topmost components of each render. */
export async function recordRenders(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const PERFORMED_WORK_FLAG = 1;
    const names: string[] = [];
    function visitChildren(parent: Fiber): void {
      if (parent.child === parent.alternate?.child) return;
      for (let fiber = parent.child; fiber; fiber = fiber.sibling) {
        if (fiber.flags & PERFORMED_WORK_FLAG) names.push(fiber.type?.name ?? "Anonymous");
        else visitChildren(fiber);
      }
    }
    Object.assign(window, {
      renderedNames: names,
      __REACT_DEVTOOLS_GLOBAL_HOOK__: {
        supportsFiber: true,
        inject: () => 1,
        onCommitFiberRoot: (_: number, root: { current: Fiber }) => visitChildren(root.current),
      },
    });
  });
  await page.reload();
}

/** Waits a few frames, and returns the names recorded since the last call. */
export function takeRenderedNames(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const FRAME_COUNT = 10;
    for (let frameIndex = 0; frameIndex < FRAME_COUNT; frameIndex++) {
      await new Promise(requestAnimationFrame);
    }
    return renderedNames.splice(0);
  });
}
