import path from "node:path";

const PROJECT_DIRECTORY = path.join(import.meta.dirname, "../..");

const BASE_LAYERS = ["core", "theme", "components"];

/** What each directory of `src/` may import besides itself. */
const ALLOWED_LAYERS = {
  "app.tsx": [...BASE_LAYERS, "workspace", "navigation"],
  navigation: [...BASE_LAYERS, "workspace", "features"],
  features: [...BASE_LAYERS, "workspace"],
  workspace: BASE_LAYERS,
  components: ["core", "theme"],
  theme: ["core"],
  platform: ["core", "components", "specs"],
};

/** A module is a layer, or a single feature, so that features cannot import each other. */
function locateFile(filePath) {
  const [root, layer, feature] = path.relative(PROJECT_DIRECTORY, filePath).split(path.sep);
  if (root !== "src") return { layer: root, module: root };
  return { layer, module: layer === "features" ? `${layer}/${feature}` : layer };
}

/** Returns null for a package. */
function resolveImport(specifier, importerPath) {
  if (specifier.startsWith(".")) return path.resolve(path.dirname(importerPath), specifier);
  if (specifier.startsWith("@/")) return path.join(PROJECT_DIRECTORY, "src", specifier.slice(2));
  if (specifier.startsWith("@test/")) return path.join(PROJECT_DIRECTORY, specifier.slice(1));
  return null;
}

export const layerRule = {
  meta: { type: "problem", messages: { forbidden: "{{importer}} must not import {{imported}}." } },
  create(context) {
    const importer = locateFile(context.filename);

    function checkImport({ source }) {
      const importedPath = source?.value && resolveImport(source.value, context.filename);
      if (!importedPath) return;
      const { layer, module } = locateFile(importedPath);
      if (module === importer.module || layer === "assets") return;
      if (ALLOWED_LAYERS[importer.layer]?.includes(layer)) return;
      context.report({
        node: source,
        messageId: "forbidden",
        data: { importer: importer.module, imported: module },
      });
    }

    return {
      "ImportDeclaration, ImportExpression, ExportAllDeclaration, ExportNamedDeclaration":
        checkImport,
    };
  },
};
