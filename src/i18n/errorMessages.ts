import type { TFunction } from 'i18next';

import { getErrorCode } from '../api/ApiError';
import english from '../locales/en.json';
import { i18n } from './i18n';

function hasMessage(code: string): code is keyof typeof english.errors {
  return Object.hasOwn(english.errors, code);
}

/** Translates an error code. A code without its own string gets the generic message. */
export function getErrorCodeMessage(code: string, t: TFunction = i18n.t): string {
  return t(`errors.${hasMessage(code) ? code : 'unknown'}`);
}

/** Translates any caught value. Pass `t` inside a LanguageScope. */
export function getErrorMessage(error: unknown, t: TFunction = i18n.t): string {
  return getErrorCodeMessage(getErrorCode(error), t);
}
