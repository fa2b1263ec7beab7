import { Dimensions } from 'react-native';

/** The phone's text size setting, where 1 is normal. React Native's own mock says 2. */
export function setTextScale(fontScale: number) {
  const display = { width: 390, height: 844, scale: 2, fontScale };
  Dimensions.set({ window: display, screen: display });
}
