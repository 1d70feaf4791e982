module.exports = {
  dependencies: {
    // Its Android folder is a leftover template, which does not implement the library's own spec.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
