const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

/** Points `os.tmpdir()` of every test at one directory, which is deleted when Jest exits. */
module.exports = function setUpTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "lamina-test-"));
  process.env.TMPDIR = directory;
  process.on("exit", () => fs.rmSync(directory, { recursive: true, force: true }));
};
