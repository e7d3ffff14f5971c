import { readdirSync, readFileSync } from "node:fs";
import plist from "@expo/plist";

const readText = (path: string) => readFileSync(path, "utf8");

const packageJson = JSON.parse(readText("package.json"));
const project = readText("ios/Lamina.xcodeproj/project.pbxproj");
const info = plist.parse(readText("ios/Lamina/Info.plist"));
const privacyManifest = plist.parse(readText("ios/Lamina/PrivacyInfo.xcprivacy"));

test("declares no tracking and no collected data", () => {
  expect(privacyManifest).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
  });
});

test.each(["DiskSpace", "FileTimestamp", "SystemBootTime", "UserDefaults"])(
  "gives a reason for the %s API",
  (category) => {
    expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([expect.any(String)]),
    });
  },
);

test("hides the documents directory from Files, Finder and their search", () => {
  expect(info.UIFileSharingEnabled).toBe(false);
  expect(info.UISupportsDocumentBrowser).toBeUndefined();
});

test("has no entitlements, and so no iCloud container", () => {
  expect(project).not.toContain("CODE_SIGN_ENTITLEMENTS");
});

test("uses Spotlight and App Intents for help articles only", () => {
  const directories = readdirSync("ios/Lamina", { recursive: true, encoding: "utf8" })
    .filter((path) => /\.(mm|swift)$/.test(path))
    .filter((path) => /CoreSpotlight|AppIntents/.test(readText(`ios/Lamina/${path}`)))
    .map((path) => path.split("/")[0]);

  expect(new Set(directories)).toEqual(new Set(["HelpIndex"]));
});

test("can ask for no permission except Photos, for saving an export", () => {
  const keys = Object.keys(info).filter((key) => key.endsWith("UsageDescription"));

  expect(keys).toEqual(["NSPhotoLibraryAddUsageDescription", "NSPhotoLibraryUsageDescription"]);
});

test("pins ONNX Runtime to the version that the tests run", () => {
  const version = packageJson.devDependencies["onnxruntime-node"];

  expect(readText("ios/Podfile")).toContain(`pod 'onnxruntime-c', '${version}'`);
});

test("opens DICOM and ZIP files", () => {
  expect(info.CFBundleDocumentTypes).toMatchObject([
    { LSItemContentTypes: ["org.nema.dicom"] },
    { LSItemContentTypes: ["public.zip-archive"] },
  ]);
});

test("opens lamina: links", () => {
  expect(info.CFBundleURLTypes).toMatchObject([{ CFBundleURLSchemes: ["lamina"] }]);
});

test.each(["UISupportedInterfaceOrientations", "UISupportedInterfaceOrientations~ipad"])(
  "%s has portrait and landscape",
  (key) => {
    expect(info[key]).toEqual(
      expect.arrayContaining([
        "UIInterfaceOrientationPortrait",
        "UIInterfaceOrientationLandscapeLeft",
        "UIInterfaceOrientationLandscapeRight",
      ]),
    );
  },
);

test("registers every bundled font", () => {
  const fontNames = readdirSync("assets/fonts").filter((name) => name.endsWith(".ttf"));

  expect(info.UIAppFonts).toEqual(fontNames.map((name) => `fonts/${name}`));
});

test("has the version of package.json in both configurations", () => {
  const versions = project.match(/(?<=MARKETING_VERSION = )[^;]+/g);

  expect(versions).toEqual([packageJson.version, packageJson.version]);
});
