import { existsSync } from 'node:fs';

const hasFirebase = ['GoogleService-Info.plist', 'google-services.json'].some(existsSync);
const unlinked = { platforms: { ios: null, android: null } };

// Firebase's native code stops the app at launch when it finds no config file.
export default {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
