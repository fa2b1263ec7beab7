/* eslint-disable @typescript-eslint/no-require-imports -- each side throws if loaded on the other */
import { Platform } from 'react-native';

// A browser gets stand-ins. A development build gets the real phone, so ringing can be tried.
if (Platform.OS === 'web') require('../preview/entry');
else require('../../index');
