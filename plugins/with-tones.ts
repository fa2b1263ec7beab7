import { cp, readdir } from 'node:fs/promises';
import path from 'node:path';

import {
  type ConfigPlugin,
  IOSConfig,
  withDangerousMod,
  withXcodeProject,
} from 'expo/config-plugins';

/** Copies the tones into a folder, and resolves to their file names. */
async function copyTones(projectRoot: string, folder: string) {
  const sounds = path.join(projectRoot, 'assets/sounds');
  const tones = (await readdir(sounds)).filter((file) => file.endsWith('.wav'));
  for (const tone of tones) await cp(path.join(sounds, tone), path.join(folder, tone));
  return tones;
}

const withAndroidTones: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await copyTones(projectRoot, path.join(platformProjectRoot, 'app/src/main/res/raw'));
      return mod;
    },
  ]);

const withIosTones: ConfigPlugin = (config) =>
  withXcodeProject(config, async (mod) => {
    const { projectRoot, platformProjectRoot } = mod.modRequest;
    const groupName = IOSConfig.XcodeUtils.getProjectName(projectRoot);
    for (const tone of await copyTones(projectRoot, path.join(platformProjectRoot, groupName))) {
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        project: mod.modResults,
        groupName,
        filepath: `${groupName}/${tone}`,
        isBuildFile: true,
      });
    }
    return mod;
  });

/**
 * Makes the tones native resources, which the system can play while the app is not running. They
 * are WAV because an iOS notification needs that, and the expo-asset plugin skips WAV files.
 */
const withTones: ConfigPlugin = (config) => withIosTones(withAndroidTones(config));

export default withTones;
