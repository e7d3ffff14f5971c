/**
 * Simulates the phone's text size setting, which react-native-web lacks: it reports a `fontScale`
 * of 1 and ignores `allowFontScaling`, `maxFontSizeMultiplier` and `adjustsFontSizeToFit`.
 */
import { Dimensions, StyleSheet, type ScaledSize, type TextProps } from "react-native";

/** The fields of a React fiber that are read here. */
interface Fiber {
  readonly type: { readonly displayName?: string } | string | null;
  readonly memoizedProps: TextProps;
  readonly return: Fiber | null;
}

interface TextElement {
  readonly element: HTMLElement;
  readonly props: TextProps;
}

const TEXT_COMPONENT_NAMES = ["Text", "TextInput"];
/** Glyph widths are rounded, so text does not shrink exactly in proportion. */
const FIT_MARGIN_PT = 3;

let fontScale = 1;

/** Returns the props of the `Text` or `TextInput` that rendered `element`, if one did. */
function findTextProps(element: HTMLElement): TextProps | undefined {
  const [, hostFiber] = Object.entries(element).find(([key]) => key.includes("reactFiber")) ?? [];
  let fiber: Fiber | null | undefined = hostFiber?.return;
  while (fiber && typeof fiber.type !== "string") {
    if (TEXT_COMPONENT_NAMES.includes(fiber.type?.displayName ?? "")) return fiber.memoizedProps;
    fiber = fiber.return;
  }
  return undefined;
}

function scaleText({ element, props }: TextElement): void {
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (fontSize) element.style.fontSize = `${fontSize * multiplier}px`;
  if (lineHeight) element.style.lineHeight = `${lineHeight * multiplier}px`;
}

/** Shrinks a line that overflows. As on the phone, layout sees its width before it shrinks. */
function fitText({ element, props }: TextElement): void {
  // `scrollWidth` would round away an overflow that is enough for an ellipsis.
  const range = document.createRange();
  range.selectNodeContents(element);
  const textWidthPt = range.getBoundingClientRect().width;
  const boxWidthPt = element.getBoundingClientRect().width;
  if (textWidthPt <= boxWidthPt) return;
  const { style } = element;
  const fraction = Math.max(
    (boxWidthPt - FIT_MARGIN_PT) / textWidthPt,
    props.minimumFontScale ?? 0,
  );
  style.fontSize = `${parseFloat(style.fontSize) * fraction}px`;
  style.inlineSize = `${textWidthPt}px`;
}

function scaleAllText(): void {
  const texts = [...document.querySelectorAll<HTMLElement>("[dir], span, input, textarea")].flatMap(
    (element) => {
      const props = findTextProps(element);
      return props && props.allowFontScaling !== false ? [{ element, props }] : [];
    },
  );
  const fittedTexts = texts.filter(({ props }) => props.adjustsFontSizeToFit);
  for (const { element } of fittedTexts) element.style.inlineSize = "";
  texts.forEach(scaleText);
  if (fontScale > 1) fittedTexts.forEach(fitText);
}

/** Makes `Dimensions` report `fontScale`. Returns a function that notifies its listeners. */
function overrideDimensions(): () => void {
  const { get: getSize, addEventListener } = Dimensions;
  const changes = new EventTarget();
  // `useWindowDimensions` compares sizes by identity.
  const sizesByValue = new Map<string, ScaledSize>();

  Dimensions.get = (dimension) => {
    const size = { ...getSize(dimension), fontScale };
    const key = JSON.stringify(size);
    sizesByValue.set(key, sizesByValue.get(key) ?? size);
    return sizesByValue.get(key) as ScaledSize;
  };
  Dimensions.addEventListener = (type, handler) => {
    const notify = (): void =>
      handler({ window: Dimensions.get("window"), screen: Dimensions.get("screen") });
    const subscription = addEventListener(type, notify);
    changes.addEventListener(type, notify);
    return {
      remove() {
        subscription.remove();
        changes.removeEventListener(type, notify);
      },
    };
  };
  return () => changes.dispatchEvent(new Event("change"));
}

/** Defines `window.setTextScale(scale)`, for the browser's console and the screenshot runner. */
export function installTextScale(): void {
  const notifyListeners = overrideDimensions();
  const observer = new MutationObserver(() => {
    scaleAllText();
    observer.takeRecords();
  });

  function setTextScale(scale: number): void {
    fontScale = scale;
    observer.disconnect();
    scaleAllText();
    if (scale !== 1) {
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributeFilter: ["style"],
      });
    }
    notifyListeners();
  }
  Object.assign(window, { setTextScale });
}
