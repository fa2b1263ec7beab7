// What React Native has and react-native-web lacks.
import { AccessibilityInfo, Appearance, TextInput } from 'react-native';

AccessibilityInfo.announceForAccessibilityWithOptions = AccessibilityInfo.announceForAccessibility;

// When a sheet's text input loses focus, it asks which input has it, and for that input's node.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
  Object.assign(prototype, {
    getScrollableNode() {
      return this;
    },
  });
}

// To show a focused field, a browser scrolls even a clipped view, which shifts a rising sheet.
addEventListener(
  'scroll',
  ({ target }) => {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden') {
      target.scrollTop = 0;
    }
  },
  { capture: true },
);

type Listener = Parameters<typeof Appearance.addChangeListener>[0];

const systemIsDark = matchMedia('(prefers-color-scheme: dark)');
const listeners = new Set<Listener>();
let chosen: 'light' | 'dark' | null = null;

const getColorScheme = () => chosen ?? (systemIsDark.matches ? 'dark' : 'light');
const announce = () => listeners.forEach((listener) => listener({ colorScheme: getColorScheme() }));
systemIsDark.addEventListener('change', announce);

// Settings overrides the system's light or dark through this.
Object.assign(Appearance, {
  getColorScheme,
  setColorScheme(scheme: 'light' | 'dark' | 'unspecified') {
    chosen = scheme === 'unspecified' ? null : scheme;
    // The first call comes before any component has subscribed.
    setTimeout(announce);
  },
  addChangeListener(listener: Listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
});
