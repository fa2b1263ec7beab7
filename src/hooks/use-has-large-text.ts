import { useWindowDimensions } from 'react-native';

/** True when the phone's text is so large that words need a whole line, with nothing beside them. */
export const useHasLargeText = () => useWindowDimensions().fontScale > 1.25;
