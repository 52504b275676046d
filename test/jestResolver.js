const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/** Selects a package's source entry, as Metro does. */
function selectSourceEntry(packageJson) {
  return { ...packageJson, main: packageJson['react-native'] ?? packageJson.main };
}

// The worklets Babel plugin does not recognize the gesture callbacks in the CommonJS build.
module.exports = (request, options) =>
  resolveWithWorklets(
    request,
    request.startsWith('react-native-gesture-handler')
      ? { ...options, packageFilter: selectSourceEntry }
      : options,
  );
