import { defineConfig } from "@playwright/test";
import { z } from "zod";
import testConfig from "../playwright.config";
import { VIEWPORTS } from "../support/viewports";

const { SIZES = "phone", SCHEMES = "light", SCALE = "1" } = process.env;

const sizeNames = Object.keys(VIEWPORTS) as (keyof typeof VIEWPORTS)[];
const sizes = z.array(z.enum(sizeNames)).parse(SIZES.split(","));
const colorSchemes = z.array(z.enum(["light", "dark"])).parse(SCHEMES.split(","));

export default defineConfig({
  ...testConfig,
  testDir: __dirname,
  testMatch: "*.ts",
  testIgnore: "playwright.config.ts",
  projects: sizes.flatMap((size) =>
    colorSchemes.map((colorScheme) => ({
      name: `${size}-${colorScheme}`,
      use: { viewport: VIEWPORTS[size], colorScheme, deviceScaleFactor: Number(SCALE) },
    })),
  ),
});
