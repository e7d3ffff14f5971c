const which = require("which");

const COMMAND_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** @returns {string | undefined} The first Chromium launcher on PATH. */
function findChromium() {
  return COMMAND_NAMES.flatMap((name) => which.sync(name, { nothrow: true }) ?? [])[0];
}

module.exports = { findChromium };
