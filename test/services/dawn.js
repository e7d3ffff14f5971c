const fs = require("node:fs");
const path = require("node:path");
const { findChromium } = require("./chromium");

/** Where the browser binary lives, relative to its launcher. Distributions use a wrapper script. */
const BROWSER_DIRECTORIES = [".", "../lib/chromium", "../lib64/chromium-browser"];

/** @returns {string | undefined} The manifest of Chromium's software Vulkan driver. */
function findSwiftShaderManifest() {
  const launcherPath = findChromium();
  if (!launcherPath) return undefined;
  const launcherDirectory = path.dirname(fs.realpathSync(launcherPath));
  return BROWSER_DIRECTORIES.map((directory) =>
    path.join(launcherDirectory, directory, "vk_swiftshader_icd.json"),
  ).find((manifestPath) => fs.existsSync(manifestPath));
}

/** @returns {GPU} */
function createDawnGpu() {
  const driverPath = process.env.VK_ICD_FILENAMES ?? findSwiftShaderManifest();
  if (driverPath) process.env.VK_ICD_FILENAMES = driverPath;
  return require("webgpu").create([]);
}

/**
 * Returns the process's one Dawn instance. It is held in a global because Dawn crashes when an
 * instance is collected before its devices, and so that Jest can hand it into its sandbox.
 *
 * @returns {GPU}
 */
function getDawnGpu() {
  const scope = /** @type {{ dawnGpu?: GPU }} */ (globalThis);
  scope.dawnGpu ??= createDawnGpu();
  return scope.dawnGpu;
}

/**
 * Dawn polls for finished work through the global `setImmediate`, which takes a whole core from a
 * software driver. This replaces that global with a timer, for the whole process.
 *
 * @returns {void}
 */
function throttleDawnPolling() {
  Object.assign(globalThis, {
    setImmediate: (/** @type {() => void} */ callback) => setTimeout(callback),
  });
}

module.exports = { getDawnGpu, throttleDawnPolling };
