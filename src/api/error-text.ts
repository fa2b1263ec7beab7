import { t } from 'i18next';

import { RequestError } from './request-error';

/** What to tell the user about a failed request. The server's refusals are fit to show as they are. */
export function errorText(error: unknown) {
  if (!(error instanceof RequestError)) return t('errors.internal');
  switch (error.code) {
    case 'offline':
    case 'unreachable':
    case 'unavailable':
    case 'internal':
    case 'not_domelight':
    case 'server_too_old':
      return t(`errors.${error.code}`);
    default:
      return error.message;
  }
}

/** Before a sign-in, the same two failures have other causes. */
export function signInErrorText(error: unknown) {
  const code = error instanceof RequestError && error.code;
  return code === 'unauthorized' || code === 'unreachable'
    ? t(`signIn.errors.${code}`)
    : errorText(error);
}
