const fs = require('node:fs');
const path = require('node:path');

const firebaseFiles = { android: './google-services.json', ios: './GoogleService-Info.plist' };

/** Prebuild fails when a Firebase plugin finds no configuration, so Firebase needs both files. */
const hasFirebaseFiles = Object.values(firebaseFiles).every((file) =>
  fs.existsSync(path.resolve(__dirname, '..', file)),
);

module.exports = { firebaseFiles, hasFirebaseFiles };
