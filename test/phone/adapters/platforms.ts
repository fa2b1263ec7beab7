import { Platform } from 'react-native';

/** Declares tests for one platform only. Every file here runs once as each. */
export function on(platform: 'ios' | 'android', tests: () => void) {
  if (Platform.OS === platform) describe(`on ${platform}`, tests);
}
