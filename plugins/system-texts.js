/* global __dirname */
const fs = require('node:fs');
const path = require('node:path');

const LOCALES = path.join(__dirname, '../locales');
const read = (language) => require(path.join(LOCALES, `${language}.json`)).device.system;

/** What the system shows on the app's behalf, in the language that it falls back to. */
const english = read('en');

function nativeStrings(texts) {
  return {
    ios: {
      NSLocationWhenInUseUsageDescription: texts.location,
      NSPhotoLibraryUsageDescription: texts.photos,
      NSHealthUpdateUsageDescription: texts.healthWrite,
      NSHealthShareUsageDescription: texts.healthRead,
      // SwiftUI looks a text up by its English wording.
      'Localizable.strings': {
        [english.widgetName]: texts.widgetName,
        [english.widgetDescription]: texts.widgetDescription,
      },
    },
    android: { widget_name: texts.widgetName, widget_description: texts.widgetDescription },
  };
}

/** Expo's `locales`, for every catalogue in locales/. */
const locales = Object.fromEntries(
  fs
    .readdirSync(LOCALES)
    .filter((file) => file.endsWith('.json'))
    .map((file) => path.basename(file, '.json'))
    .map((language) => [language, nativeStrings({ ...english, ...read(language) })]),
);

module.exports = { english, locales };
