const {existsSync} = require('node:fs');
const path = require('node:path');

const isSupplied = file => existsSync(path.join(__dirname, file));

// Firebase is linked only into a platform whose file is supplied: `null` leaves it out.
const firebase = {
  platforms: {
    ...(!isSupplied('google-services.json') && {android: null}),
    ...(!isSupplied('GoogleService-Info.plist') && {ios: null}),
  },
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/crashlytics': firebase,
  },
};
