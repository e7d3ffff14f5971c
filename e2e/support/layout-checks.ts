import type { Page } from "@playwright/test";
import { SIZES } from "@/theme/tokens";

/**
 * Lists controls smaller than the touch target, controls and text that are cut off where no
 * scrolling reveals them, and words that are broken across lines. Text that `numberOfLines` ends
 * with an ellipsis is not a fault.
 */
export function listLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate((minTargetPt) => {
    const TOLERANCE_PT = 1.5;
    const CONTROL_ROLES = ["button", "checkbox", "link", "radio", "slider", "switch", "tab"];
    const WORD_PATTERN = /(?<=^|\s)[a-z]{2,14}\b/gi;
    const AXES = [
      { start: "left", end: "right", overflow: "overflowX" },
      { start: "top", end: "bottom", overflow: "overflowY" },
    ] as const;

    function findVisibleElements(selector: string): HTMLElement[] {
      return [...document.querySelectorAll<HTMLElement>(`#root :is(${selector})`)].filter(
        (element) =>
          element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
          !element.closest("[aria-hidden=true]"),
      );
    }

    function isTooSmall(element: HTMLElement): boolean {
      return Math.min(element.offsetWidth, element.offsetHeight) < minTargetPt;
    }

    function isCutOff(element: HTMLElement): boolean {
      const box = element.getBoundingClientRect();
      return AXES.some(({ start, end, overflow }) => {
        for (let parent = element.parentElement; parent; parent = parent.parentElement) {
          const overflowMode = getComputedStyle(parent)[overflow];
          if (overflowMode === "visible") continue;
          if (overflowMode === "auto" || overflowMode === "scroll") return false;
          const clipBox = parent.getBoundingClientRect();
          const excessPt = Math.max(clipBox[start] - box[start], box[end] - clipBox[end]);
          if (excessPt > TOLERANCE_PT) return true;
        }
        return false;
      });
    }

    function hasBrokenWord(element: HTMLElement): boolean {
      const range = document.createRange();
      return [...element.childNodes].some((node) =>
        [...(node.nodeValue ?? "").matchAll(WORD_PATTERN)].some(({ 0: word, index }) => {
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
        }),
      );
    }

    function describeElement(element: HTMLElement): string {
      const name = (element.ariaLabel ?? element.textContent).slice(0, 60);
      return `"${name}" (${element.offsetWidth} × ${element.offsetHeight} pt)`;
    }

    const controls = findVisibleElements(
      [...CONTROL_ROLES.map((role) => `[role=${role}]`), "input", "textarea"].join(),
    );
    const texts = findVisibleElements("[dir=auto]");
    return [
      ...controls.filter(isTooSmall).map((element) => `Too small: ${describeElement(element)}`),
      ...[...controls, ...texts]
        .filter(isCutOff)
        .map((element) => `Cut off: ${describeElement(element)}`),
      ...texts.filter(hasBrokenWord).map((element) => `Broken word: ${describeElement(element)}`),
    ];
  }, SIZES.touchTarget);
}
