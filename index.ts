import { createPhoneDevice } from '@/device/phone-device';
import { start } from '@/start';

start(createPhoneDevice());
