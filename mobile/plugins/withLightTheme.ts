import {
  AndroidConfig,
  withAndroidStyles,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** The template's theme follows the phone's dark mode, but the app has only a light palette. */
export const withLightTheme: ConfigPlugin = config =>
  withAndroidStyles(config, modConfig => {
    const appTheme = AndroidConfig.Styles.getStyleParent(
      modConfig.modResults,
      AndroidConfig.Styles.getAppThemeGroup(),
    );
    if (!appTheme) {
      throw new Error('The generated styles.xml has no AppTheme');
    }
    appTheme.$.parent = 'Theme.AppCompat.Light.NoActionBar';
    return modConfig;
  });
