const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// Only what is listed is backed up: the log, and the radios, memories and settings. The secure
// store is in shared preferences, and another phone could not decrypt it. Fax images would use up
// the 25 MB beyond which Android makes no cloud backup at all.
const RULES = '<include domain="file" path="SQLite"/><include domain="file" path="mmkv"/>';

const RESOURCES = [
  {
    attribute: 'android:fullBackupContent', // Android 11 and earlier
    name: 'backup_rules',
    xml: `<full-backup-content>${RULES}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules>
  <cloud-backup>${RULES}</cloud-backup>
  <device-transfer><include domain="file" path="."/></device-transfer>
</data-extraction-rules>`,
  },
];

/** Puts the log in Android's backup. The rules of expo-secure-store would leave it out. */
module.exports = function withBackupRules(config) {
  const configWithFiles = withDangerousMod(config, [
    'android',
    (modConfig) => {
      const directory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(directory, { recursive: true });
      for (const { name, xml } of RESOURCES) {
        writeFileSync(
          join(directory, `${name}.xml`),
          `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`,
        );
      }
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithFiles, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const { attribute, name } of RESOURCES) application.$[attribute] = `@xml/${name}`;
    return modConfig;
  });
};
