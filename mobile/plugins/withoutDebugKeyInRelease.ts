import {withAppBuildGradle, type ConfigPlugin} from 'expo/config-plugins';

import {replaceInTemplate} from '@bhunadi/mobile/plugins/replaceInTemplate';

/** Expo's template signs releases with its public debug key, which would let anyone sign an update. */
export const withoutDebugKeyInRelease: ConfigPlugin = config =>
  withAppBuildGradle(config, modConfig => {
    modConfig.modResults.contents = replaceInTemplate(
      modConfig.modResults.contents,
      /(release \{[^}]*?signingConfig) .*/,
      '$1 = null',
    );
    return modConfig;
  });
