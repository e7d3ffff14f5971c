// Compares the Xcode project with the files on disk and with the TurboModule specs.
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { parse } from "@bacons/xcode/json";

const SOURCE_DIRECTORIES = ["ios/Lamina", "cpp/core", "cpp/bindings"];
const RESOURCE_PATTERN = /\.(storyboard|xcassets|xcprivacy)$/;

const readText = (path) => readFileSync(path, "utf8");
const listPaths = (directory, options) =>
  readdirSync(directory, options).map((name) => join(directory, name));

const { objects, rootObject } = parse(readText("ios/Lamina.xcodeproj/project.pbxproj"));

/** Returns [id, path] for each file under a group, except products and CocoaPods' files. */
function listFileReferences(id, parentPath) {
  const { children, path = "", sourceTree } = objects[id];
  if (sourceTree !== "<group>" || path === "Pods") return [];
  const fullPath = join(parentPath, path);
  return children?.flatMap((childId) => listFileReferences(childId, fullPath)) ?? [[id, fullPath]];
}

const pathsById = new Map(listFileReferences(objects[rootObject].mainGroup, "ios"));

function findDanglingReferences() {
  return [...pathsById.values()]
    .filter((path) => !existsSync(path))
    .map((path) => `${path} is referenced but does not exist`);
}

function findPathsOutsidePhase(phaseType, expectedPaths) {
  const phase = Object.values(objects).find(({ isa }) => isa === phaseType);
  const phasePaths = phase.files.map((id) => pathsById.get(objects[id].fileRef));
  return expectedPaths
    .filter((path) => !phasePaths.includes(path))
    .map((path) => `${path} is missing from ${phaseType}`);
}

function findUnregisteredModules(sourcePaths) {
  const { modulesProvider } = JSON.parse(readText("package.json")).codegenConfig.ios;
  const sourceText = sourcePaths.map(readText).join("\n");
  return listPaths("src/specs")
    .map((path) => /getEnforcing<Spec>\("(\w+)"\)/.exec(readText(path))[1])
    .filter((name) => !sourceText.includes(`@implementation ${modulesProvider[name]}`))
    .map((name) => `${name} has no class in codegenConfig.ios.modulesProvider`);
}

const sourcePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
  listPaths(directory, { recursive: true }).filter((path) => /\.(cpp|mm|swift)$/.test(path)),
);
const resourcePaths = [
  ...listPaths("assets"),
  ...listPaths("ios/Lamina").filter((path) => RESOURCE_PATTERN.test(path)),
];
const errors = [
  ...findDanglingReferences(),
  ...findPathsOutsidePhase("PBXSourcesBuildPhase", sourcePaths),
  ...findPathsOutsidePhase("PBXResourcesBuildPhase", resourcePaths),
  ...findUnregisteredModules(sourcePaths),
];

if (errors.length > 0) throw new Error(errors.join("\n"));
console.log(`Checked ${pathsById.size} Xcode file references`);
