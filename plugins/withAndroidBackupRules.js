const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// Rules without an <include> cover all app data. Secure-store values cannot be decrypted on
// another phone, because their keys stay in this one's keystore.
const EXCLUSION = '<exclude domain="sharedpref" path="SecureStore.xml" />';

const RULE_FILES = {
  // Android 11 and earlier.
  'backup_rules.xml': `<full-backup-content>${EXCLUSION}</full-backup-content>`,
  'data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>${EXCLUSION}</cloud-backup>
  <device-transfer>${EXCLUSION}</device-transfer>
</data-extraction-rules>`,
};

async function writeRuleFiles(modConfig) {
  const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(directory, { recursive: true });
  for (const [fileName, xml] of Object.entries(RULE_FILES)) {
    await writeFile(path.join(directory, fileName), `${xml}\n`);
  }
  return modConfig;
}

function referenceRuleFiles(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return modConfig;
}

/** Replaces expo-secure-store's rules, which leave the database and media off a new phone. */
module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRuleFiles]), referenceRuleFiles);
