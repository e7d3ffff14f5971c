/**
 * Lets Node run TypeScript that imports `src/`, compiled as it is for the phone:
 * `node --require ./scripts/register.js script.ts`.
 */
const path = require("node:path");

require("@babel/register")({
  cwd: path.dirname(__dirname),
  extensions: [".ts", ".tsx"],
});

Object.assign(globalThis, require("webgpu").globals);
