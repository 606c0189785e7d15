import type { ExpoConfig } from 'expo/config';
import { withXcodeProject } from 'expo/config-plugins';

/** The inner quotes are project.pbxproj syntax. */
const SOURCE_MAP_PATH = '"$(PROJECT_DIR)/main.jsbundle.map"';

/**
 * Hermes keeps its debug tables in the bytecode unless it writes a source map. Android release
 * builds write one by default; iOS release builds do so only when `SOURCEMAP_FILE` is set.
 */
export default function withIosSourceMap(config: ExpoConfig): ExpoConfig {
  return withXcodeProject(config, (projectConfig) => {
    projectConfig.modResults.addBuildProperty('SOURCEMAP_FILE', SOURCE_MAP_PATH, 'Release');
    return projectConfig;
  });
}
