const resolveReactNative = require("@react-native/jest-preset/jest/resolver");
const resolveReanimated = require("react-native-reanimated/jest/resolver");

/** Jest takes one resolver; React Native and Reanimated each need their own. */
module.exports = function resolveModule(request, options) {
  return resolveReanimated(request, {
    ...options,
    defaultResolver: (innerRequest, innerOptions) =>
      resolveReactNative(innerRequest, {
        ...innerOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
};
