const fs = require("node:fs");
const path = require("node:path");
const HtmlWebpackPlugin = require("html-webpack-plugin");
const webpack = require("webpack");
const { attachWebGpuProxy } = require("./webgpu-proxy/server/attach-proxy");

/** @type {(relativePath: string) => string} */
const resolvePath = (relativePath) => path.join(__dirname, "..", relativePath);

/** Packages that ship JSX, or worklets for the app's Babel to compile. */
const UNCOMPILED_PACKAGES = [
  "react-native-gesture-handler",
  "react-native-progress",
  "react-native-reanimated",
  "react-native-worklets",
];

/** As on the phone, a font's family is its file name. */
const fontFamilies = fs
  .readdirSync(resolvePath("assets/fonts"))
  .filter((fileName) => fileName.endsWith(".ttf"))
  .map((fileName) => path.basename(fileName, ".ttf"));

/** @type {import("webpack-dev-server").Configuration} */
const devServer = {
  host: "127.0.0.1",
  port: 8080,
  hot: false,
  compress: false,
  historyApiFallback: true,
  client: { overlay: { warnings: false } },
  // Cross-origin isolation lets ONNX Runtime use threads.
  headers: {
    "Cross-Origin-Opener-Policy": "same-origin",
    "Cross-Origin-Embedder-Policy": "require-corp",
  },
  static: [
    { directory: resolvePath("assets"), publicPath: "/assets", watch: false },
    {
      directory: resolvePath("node_modules/onnxruntime-web/dist"),
      publicPath: "/onnxruntime",
      watch: false,
    },
    {
      directory: resolvePath("node_modules/canvaskit-wasm/bin/full"),
      publicPath: "/canvaskit",
      watch: false,
    },
  ],
  onListening: ({ server }) => server && attachWebGpuProxy(server),
};

/** @type {webpack.Configuration} */
module.exports = {
  mode: "development",
  context: resolvePath("."),
  entry: "./dev/index.tsx",
  output: { path: resolvePath("dist"), publicPath: "/" },
  cache: {
    type: "filesystem",
    buildDependencies: { config: [__filename, resolvePath("babel.config.js")] },
  },
  stats: "minimal",
  // react-native-svg requires this package only on older versions of react-native-web.
  ignoreWarnings: [/@react-native\/assets-registry/],
  // A separate chunk for libraries keeps rebuilds short.
  optimization: { splitChunks: { chunks: "all" } },
  resolve: {
    alias: { "react-native$": "react-native-web" },
    // Libraries keep their browser builds in .web.js files; the app has none.
    extensions: [".web.js", ".js", ".ts", ".tsx"],
  },
  module: {
    // CanvasKit's loader has a branch for Node, whose `require` calls cannot be bundled.
    noParse: /canvaskit-wasm/,
    rules: [
      { test: /\.js$/, resolve: { fullySpecified: false } },
      {
        test: /\.tsx?$/,
        loader: "babel-loader",
        options: {
          presets: [["module:@react-native/babel-preset", { disableImportExportTransform: true }]],
        },
      },
      {
        test: /\.js$/,
        include: UNCOMPILED_PACKAGES.map((name) => resolvePath(`node_modules/${name}/`)),
        loader: "babel-loader",
        options: {
          configFile: false,
          cacheDirectory: true,
          plugins: [
            ["@babel/plugin-transform-react-jsx", { runtime: "automatic" }],
            ["react-native-worklets/plugin", { omitNativeOnlyData: true, disableSourceMaps: true }],
          ],
        },
      },
      { test: /\.png$/, type: "asset" },
    ],
  },
  plugins: [
    new webpack.DefinePlugin({ __DEV__: true, "process.env.JEST_WORKER_ID": undefined }),
    new HtmlWebpackPlugin({ template: "dev/index.ejs", templateParameters: { fontFamilies } }),
  ],
  devServer,
};
