module.exports = {
  presets: ["module:@react-native/babel-preset"],
  plugins: [
    ["module-resolver", { cwd: __dirname, alias: { "@": "./src", "@test": "./test" } }],
    "@babel/plugin-transform-export-namespace-from",
    "@babel/plugin-transform-class-static-block",
    "unplugin-typegpu/babel",
    "react-native-worklets/plugin",
  ],
};
