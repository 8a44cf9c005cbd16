const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');
const colors = require('../constants/colors.json');

const { Colors, Styles } = AndroidConfig;

function createColorMod(value) {
  return (modConfig) => {
    modConfig.modResults = Colors.assignColorValue(modConfig.modResults, {
      name: 'colorAccent',
      value,
    });
    return modConfig;
  };
}

function addThemeItem(modConfig) {
  modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: 'colorAccent',
    value: '@color/colorAccent',
  });
  return modConfig;
}

/** Android's date and time dialogs and text selection handles are teal without `colorAccent`. */
module.exports = function withAndroidAccentColor(config) {
  return withPlugins(config, [
    [withAndroidColors, createColorMod(colors.light.primary)],
    [withAndroidColorsNight, createColorMod(colors.dark.primary)],
    [withAndroidStyles, addThemeItem],
  ]);
};
