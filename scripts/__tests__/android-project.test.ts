import { existsSync, readFileSync } from "node:fs";
import { XMLParser } from "fast-xml-parser";

const readText = (path: string) => readFileSync(path, "utf8");

const parser = new XMLParser({
  attributeNamePrefix: "",
  ignoreAttributes: false,
  removeNSPrefix: true,
  isArray: (name) => ["data", "uses-permission"].includes(name),
});
const packageJson = JSON.parse(readText("package.json"));
const buildScript = readText("android/app/build.gradle");
const { application } = parser.parse(readText("android/app/src/main/AndroidManifest.xml")).manifest;

function listPermissions(manifestPath: string): { name: string; node?: string }[] {
  return parser.parse(readText(manifestPath)).manifest["uses-permission"] ?? [];
}

function listLinkedManifestPaths() {
  const { dependencies } = jest.requireActual("../../react-native.config");
  return Object.keys(packageJson.dependencies)
    .filter((name) => dependencies[name]?.platforms.android !== null)
    .flatMap((name) =>
      ["AndroidManifest.xml", "AndroidManifestNew.xml"].map(
        (fileName) => `node_modules/${name}/android/src/main/${fileName}`,
      ),
    )
    .filter(existsSync);
}

function listIntentData(actionName: string) {
  const filters: { action: { name: string }; data: object[] }[] =
    application.activity["intent-filter"];
  return filters
    .filter(({ action }) => action.name === `android.intent.action.${actionName}`)
    .flatMap(({ data }) => data);
}

test("a release build removes every permission that the app or a linked library declares", () => {
  const removedNames = listPermissions("android/app/src/release/AndroidManifest.xml")
    .filter(({ node }) => node === "remove")
    .map(({ name }) => name);

  const declaredNames = ["android/app/src/main/AndroidManifest.xml", ...listLinkedManifestPaths()]
    .flatMap(listPermissions)
    .map(({ name }) => name);

  expect(declaredNames).toContain("android.permission.WRITE_EXTERNAL_STORAGE");
  expect(removedNames).toEqual(expect.arrayContaining(declaredNames));
});

test("disables backup", () => {
  expect(application.allowBackup).toBe("false");
});

test.each(["cloud-backup", "device-transfer"])("excludes app storage from %s", (section) => {
  const rulesPath = `android/app/src/main/res/${application.dataExtractionRules.slice(1)}.xml`;

  const rules = parser.parse(readText(rulesPath))["data-extraction-rules"][section];

  expect(rules).toEqual({
    exclude: ["root", "file", "database", "sharedpref", "external"].map((domain) => ({
      domain,
      path: ".",
    })),
  });
});

test("leaves out the install referrer client", () => {
  expect(buildScript).toContain('exclude group: "com.android.installreferrer"');
});

test("pins ONNX Runtime to the version that the tests run, which has no telemetry", () => {
  const version = packageJson.devDependencies["onnxruntime-node"];

  expect(version).toMatch(/^1\.24\./);
  expect(buildScript).toContain(`onnxruntime-android:${version}@aar`);
});

test.each(["VIEW", "SEND"])("receives DICOM and ZIP files through %s", (actionName) => {
  expect(listIntentData(actionName)).toEqual(
    expect.arrayContaining([{ mimeType: "application/dicom" }, { mimeType: "application/zip" }]),
  );
});

test("opens lamina: links", () => {
  expect(listIntentData("VIEW")).toContainEqual({ scheme: "lamina" });
});

test("rotates without recreating the activity", () => {
  expect(application.activity.screenOrientation).toBeUndefined();
  expect(application.activity.configChanges.split("|")).toEqual(
    expect.arrayContaining(["orientation", "screenSize"]),
  );
});

test("has the version of package.json", () => {
  expect(buildScript).toContain(`versionName "${packageJson.version}"`);
});
