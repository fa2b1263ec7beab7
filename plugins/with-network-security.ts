import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

const RESOURCE = 'network_security_config';

/**
 * A network security config overrides the `usesCleartextTraffic` by which a development build
 * reaches Metro, so each debug source set gets a config of its own.
 */
const ALLOWS_HTTP = { main: false, debug: true, debugOptimized: true };

const securityConfig = (allowsHttp: boolean) => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${allowsHttp}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

const withConfigFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const sources = path.join(mod.modRequest.platformProjectRoot, 'app/src');
      for (const [sourceSet, allowsHttp] of Object.entries(ALLOWS_HTTP)) {
        const folder = path.join(sources, sourceSet, 'res/xml');
        await mkdir(folder, { recursive: true });
        await writeFile(path.join(folder, `${RESOURCE}.xml`), securityConfig(allowsHttp));
      }
      return mod;
    },
  ]);

/** The released Android app speaks HTTPS only, and trusts a facility CA installed on the phone. */
const withNetworkSecurity: ConfigPlugin = (config) =>
  withAndroidManifest(withConfigFiles(config), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE}`;
    return mod;
  });

export default withNetworkSecurity;
