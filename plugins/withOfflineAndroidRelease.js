const withAndroidSourceFile = require('./withAndroidSourceFile');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/**
 * Removes network access from release builds only: a development build needs it to reach Metro.
 * Purchases go through the Play Store app.
 */
module.exports = function withOfflineAndroidRelease(config) {
  return withAndroidSourceFile(config, {
    relativePath: 'release/AndroidManifest.xml',
    contents: RELEASE_MANIFEST,
  });
};
