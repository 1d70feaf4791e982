const { AndroidConfig, withStringsXml } = require('expo/config-plugins');

/** Expo writes Android's strings for each language, but not the defaults that a build requires. */
module.exports = (config) =>
  withStringsXml(config, (mod) => {
    const items = Object.entries(config.locales.en.android).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });
