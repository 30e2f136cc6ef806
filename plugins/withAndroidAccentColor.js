const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

/** @param {string} value */
function createColorAssignment(value) {
  return (config) => ({
    ...config,
    modResults: AndroidConfig.Colors.assignColorValue(config.modResults, {
      name: COLOR_NAME,
      value,
    }),
  });
}

function assignThemeAttribute(config) {
  return {
    ...config,
    modResults: AndroidConfig.Styles.assignStylesValue(config.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    }),
  };
}

/**
 * Sets the colour of Android's date and time dialogs and of its text selection, which is teal by
 * default. The picker's own plugin would force a light dialog in dark mode.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ light: string, dark: string }>}
 */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, createColorAssignment(light)],
    [withAndroidColorsNight, createColorAssignment(dark)],
    [withAndroidStyles, assignThemeAttribute],
  ]);
};
