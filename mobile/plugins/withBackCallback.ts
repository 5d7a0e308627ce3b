import {withMainActivity, type ConfigPlugin} from 'expo/config-plugins';

import {replaceInTemplate} from '@bhunadi/mobile/plugins/replaceInTemplate';

const IMPORT = `
import androidx.activity.OnBackPressedCallback`;

const DECLARATION = `
  private val backCallback: OnBackPressedCallback = object : OnBackPressedCallback(true) {
    @Suppress("DEPRECATION")
    override fun handleOnBackPressed() {
      isEnabled = false
      this@MainActivity.onBackPressed()
      isEnabled = true
    }
  }
`;

const REGISTRATION = `
    if (Build.VERSION.SDK_INT in 33..35) {
      onBackPressedDispatcher.addCallback(this, backCallback)
    }`;

// The default action calls any enabled callback, which would return the event to JavaScript in a loop.
const DEFAULT_ACTION = `backCallback.isEnabled = false
      super.invokeDefaultOnBackPressed()
      backCallback.isEnabled = true`;

const REPLACEMENTS: [RegExp, string][] = [
  [/import android\.os\.Bundle/, `$&${IMPORT}`],
  [/class MainActivity : ReactActivity\(\) \{/, `$&${DECLARATION}`],
  [/super\.onCreate\(null\)/, `$&${REGISTRATION}`],
  // The last statement of the class, which runs on Android 12 and newer.
  [/super\.invokeDefaultOnBackPressed\(\)(?=\s*\}\s*\}\s*$)/, DEFAULT_ACTION],
];

/**
 * With predictive back enabled, Android 13 and newer deliver back events only to a registered
 * callback, and ReactActivity registers one only on Android 16. This adds it for API 33 to 35.
 */
export const withBackCallback: ConfigPlugin = config =>
  withMainActivity(config, modConfig => {
    const file = modConfig.modResults;
    // A repeated prebuild receives the file that the previous one modified.
    if (!file.contents.includes(DECLARATION)) {
      for (const [pattern, replacement] of REPLACEMENTS) {
        file.contents = replaceInTemplate(file.contents, pattern, replacement);
      }
    }
    return modConfig;
  });
