/* global __dirname */
const fs = require('node:fs');
const path = require('node:path');

const LOCALES = path.join(__dirname, '../locales');
const fileOf = (language) => path.join(LOCALES, language, 'device.json');
const read = (language) => JSON.parse(fs.readFileSync(fileOf(language), 'utf8')).system;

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

/** Expo's `locales`, for every folder in locales/. */
const locales = Object.fromEntries(
  fs
    .readdirSync(LOCALES)
    .filter((language) => fs.existsSync(fileOf(language)))
    .map((language) => [language, nativeStrings({ ...english, ...read(language) })]),
);

module.exports = { english, locales };
