import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withDangerousMod, XML } from 'expo/config-plugins';

/**
 * An include rule excludes everything else. That keeps out expo-secure-store's shared preferences,
 * which another device could not decrypt.
 */
const DATABASE_RULES = { include: { $: { domain: 'database', path: '.' } } };

const XML_BY_RESOURCE_NAME = {
  // Android 11 and earlier.
  backup_rules: { 'full-backup-content': DATABASE_RULES },
  // Android 12 and later.
  data_extraction_rules: {
    'data-extraction-rules': { 'cloud-backup': DATABASE_RULES, 'device-transfer': DATABASE_RULES },
  },
};

function withRuleResources(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      for (const [name, xml] of Object.entries(XML_BY_RESOURCE_NAME)) {
        await XML.writeXMLAsync({ path: path.join(directory, `${name}.xml`), xml });
      }
      return modConfig;
    },
  ]);
}

/** Adds the AsyncStorage database, which holds a guest's progress, to Android's backups. */
export default function withAndroidBackupRules(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(withRuleResources(config), (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifestConfig;
  });
}
