import { t } from 'i18next';
import * as z from 'zod';

const SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;

function toUrl(typed: string) {
  try {
    return new URL(SCHEME.test(typed) ? typed : `https://${typed}`);
  } catch {
    return null;
  }
}

/** Reads an address as people type it, and gives it back with a scheme and no trailing slash. */
export const serverAddressSchema = (allowsHttp: boolean) =>
  z.string().transform((input, context) => {
    function refuse(message: string) {
      context.issues.push({ code: 'custom', input, message });
      return z.NEVER;
    }

    const typed = input.replace(/\s/g, '');
    if (!typed) return refuse(t('address.missing'));

    const url = toUrl(typed);
    const isWebAddress = url !== null && ['https:', 'http:'].includes(url.protocol);
    if (!isWebAddress || url.username) return refuse(t('address.malformed'));
    if (url.protocol === 'http:' && !allowsHttp) return refuse(t('address.insecure'));

    return url.origin.toLowerCase() + url.pathname.replace(/\/+$/, '');
  });

export const addressText = (address: string) => address.replace(/^https:\/\//, '');
