import '@expo/metro-runtime';
import './browser-mends';

import { start } from '@/start';

import { createStandInDevice } from './stand-in-device';

const { session } = start(createStandInDevice()).stores;

// `npm run dev` says where its server is, so that a newcomer need not type it.
const address = process.env.EXPO_PUBLIC_DEV_SERVER_URL;
if (address && !session.getState().address) session.setState({ address });
