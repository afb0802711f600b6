const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const LOCALE_DIRECTORY = path.join(__dirname, '../src/locales');
const IOS_LOCALE_NAMES = { zh: 'zh-Hans' };

/** Returns Expo's `locales` setting. iOS shows these texts in its prompts; Android writes its own. */
function readPermissionPromptLocales() {
  const entries = readdirSync(LOCALE_DIRECTORY).map((fileName) => {
    const language = path.basename(fileName, '.json');
    const { systemPrompts } = JSON.parse(readFileSync(path.join(LOCALE_DIRECTORY, fileName), 'utf8'));
    const ios = {
      NSMicrophoneUsageDescription: systemPrompts.microphone,
      NSCameraUsageDescription: systemPrompts.camera,
      NSPhotoLibraryUsageDescription: systemPrompts.photos,
    };
    return [IOS_LOCALE_NAMES[language] ?? language, { ios }];
  });
  return Object.fromEntries(entries);
}

module.exports = { readPermissionPromptLocales };
