// Builds each platform's release bundle as Gradle and Xcode do, and checks what went into it.
import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync, statSync } from "node:fs";
import { relative } from "node:path";

const OUTPUT_DIRECTORY = "dist/bundles";
const HERMESC_DIRECTORIES = { darwin: "osx-bin", linux: "linux64-bin" };
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
const FORBIDDEN_PATH_PATTERN =
  /^(bench|dev|e2e|scripts|test|src\/.*__tests__|node_modules\/react-native-web)\//;

function runCommand(command, args) {
  execFileSync(command, args, { stdio: "inherit" });
}

function buildBundle(platform, bundlePath) {
  runCommand("node_modules/.bin/react-native", [
    "bundle",
    `--platform=${platform}`,
    "--entry-file=index.js",
    "--dev=false",
    "--minify=false",
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
}

function listBundledPaths(bundlePath) {
  const { sections } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  return sections.flatMap(({ map }) => map.sources).map((path) => relative(process.cwd(), path));
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ["android", "ios"]) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  buildBundle(platform, bundlePath);

  const paths = listBundledPaths(bundlePath);
  if (!paths.includes("src/app.tsx")) throw new Error(`${bundlePath} lacks src/app.tsx`);
  const forbiddenPaths = paths.filter((path) => FORBIDDEN_PATH_PATTERN.test(path));
  if (forbiddenPaths.length > 0) {
    throw new Error(`${bundlePath} contains ${forbiddenPaths.join(", ")}`);
  }

  runCommand(HERMESC_PATH, ["-emit-binary", "-O", "-w", "-out", bytecodePath, bundlePath]);
  const sizeMb = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${paths.length} modules, ${sizeMb} MB of bytecode`);
}
