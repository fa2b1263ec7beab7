import { AccessibilityInfo } from 'react-native';
import { toast as sonner } from 'sonner-native';

const showAs = (kind: 'success' | 'error') => (text: string) => {
  sonner[kind](text, { duration: readingTimeMs(text) });
  AccessibilityInfo.announceForAccessibility(text);
};

const readingTimeMs = (text: string) => Math.max(4000, text.length * 90);

export const toast = { success: showAs('success'), error: showAs('error') };
