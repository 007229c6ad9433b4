const { existsSync } = require('node:fs');
const path = require('node:path');

const FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };

const missing = Object.values(FILES).filter((file) => !existsSync(path.join(module.path, file)));
if (missing.length === 1) throw new Error(`Crash reports also need ${missing[0]}`);

/** The issuer's Firebase files, if they were supplied. Firebase does not build without them. */
exports.firebaseFiles = missing.length === 0 ? FILES : undefined;
