import type { Page } from "@playwright/test";
import { z } from "zod";
import { SAFE_AREA_INSETS, VIEWPORTS, type SizeName } from "./viewports";

export interface Display {
  readonly size: SizeName;
  readonly colorScheme: "light" | "dark";
  readonly textScale: number;
}

/** Defined by the preview. */
declare function setTextScale(scale: number): void;

const SIZE_NAMES = Object.keys(VIEWPORTS) as SizeName[];

/**
 * Returns every size in SIZES at every scale in TEXT_SCALE. Colors do not affect layout, so each
 * further scheme in SCHEMES is added for the first display only.
 */
export function listRequestedDisplays(): Display[] {
  const { SIZES = "phone", SCHEMES = "light,dark", TEXT_SCALE = "1,2" } = process.env;
  const sizes = z.array(z.enum(SIZE_NAMES)).parse(SIZES.split(","));
  const textScales = z.array(z.coerce.number().positive()).parse(TEXT_SCALE.split(","));
  const colorSchemes = z.array(z.enum(["light", "dark"])).parse(SCHEMES.split(","));
  const [firstLayout, ...otherLayouts] = sizes.flatMap((size) =>
    textScales.map((textScale) => ({ size, textScale })),
  );
  return [
    ...colorSchemes.map((colorScheme) => ({ ...firstLayout, colorScheme })),
    ...otherLayouts.map((layout) => ({ ...layout, colorScheme: colorSchemes[0] })),
  ];
}

/** For example `phone-dark` or `small-light-200`. */
export function getDisplayName({ size, colorScheme, textScale }: Display): string {
  return [size, colorScheme, ...(textScale === 1 ? [] : [Math.round(textScale * 100)])].join("-");
}

export async function emulateDisplay(page: Page, display: Display): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", {
    insets: SAFE_AREA_INSETS[display.size],
  });
  await page.setViewportSize(VIEWPORTS[display.size]);
  await page.emulateMedia({ colorScheme: display.colorScheme });
  await page.evaluate((scale) => setTextScale(scale), display.textScale);
}
