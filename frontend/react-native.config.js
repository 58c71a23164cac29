const { existsSync } = require('node:fs');

// Firebase's native code fails an iOS build that lacks its files, so it is linked only with them.
const hasFirebase = existsSync(`${__dirname}/google-services.json`);
const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
