import type { ConfigPlugin } from 'expo/config-plugins';
import { withAppBuildGradle } from 'expo/config-plugins';

const RELEASE_WITH_DEBUG_KEY = /(\brelease \{[^{}]*signingConfig )signingConfigs\.(?:debug|owner)/;

// With the variables unset the key is incomplete, and Gradle refuses a release build.
const OWNER_KEY = `signingConfigs {
        owner {
            def keystore = System.getenv('LIGHT_TIMER_KEYSTORE')
            if (keystore) {
                storeFile file(keystore)
            }
            storePassword System.getenv('LIGHT_TIMER_KEY_PASSWORD')
            keyAlias 'owner'
            keyPassword System.getenv('LIGHT_TIMER_KEY_PASSWORD')
        }`;

/** The template signs releases with a public key, with which anyone could make an update that reads the passwords. */
const withOwnerSigning: ConfigPlugin = config => withAppBuildGradle(config, (gradle) => {
  const { contents } = gradle.modResults;
  if (!RELEASE_WITH_DEBUG_KEY.test(contents))
    throw new Error('Could not find where android/app/build.gradle signs releases.');

  if (!contents.includes(OWNER_KEY))
    gradle.modResults.contents = contents.replace('signingConfigs {', OWNER_KEY).replace(RELEASE_WITH_DEBUG_KEY, '$1signingConfigs.owner');
  return gradle;
});

export default withOwnerSigning;
