module.exports = {
  dependencies: {
    // Used for the iOS share sheet only. On Android it has none, and it adds seven permissions.
    "react-native-blob-util": { platforms: { android: null } },
  },
};
