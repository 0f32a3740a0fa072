// Each validator returns a translated message, or undefined for valid input. That is the contract
// of `validate` in react-hook-form.
import { limits } from '../../api/generated/limits';
import { i18n } from '../../i18n';
import { parseAmount, toAmountEur } from '../parseAmount';

type Message = string | undefined;

const EMAIL_ADDRESS = /^[^\s@,;<>]+@([^\s@.,;<>]+\.)+[^\s@.,;<>]{2,}$/;
const WEBSITE = /^(https?:\/\/)?([^\s/?#@:.,]+\.)+[^\s/?#@:.,\d][^\s/?#@:.,]+(:\d+)?([/?#]\S*)?$/i;

/** Counts code points after trimming, as the server does. */
export function getTextLength(text: string): number {
  return [...text.trim()].length;
}

function getUtf8Length(text: string): number {
  return [...text].reduce((byteCount, character) => {
    const codePoint = character.codePointAt(0) ?? 0;
    return byteCount + [0, 0x80, 0x800, 0x10000].filter(start => codePoint >= start).length;
  }, 0);
}

export function validateText(
  text: string,
  { minLength = 0, maxLength }: { minLength?: number; maxLength: number },
): Message {
  const length = getTextLength(text);
  if (length < minLength) {
    return length === 0
      ? i18n.t('validation.field.required')
      : i18n.t('validation.minLength', { minLength });
  }
  if (length > maxLength) {
    return i18n.t('validation.maxLength', { maxLength });
  }
  // PostgreSQL cannot store U+0000.
  return text.includes('\u0000') ? i18n.t('validation.field.invalid_character') : undefined;
}

export function validateEmail(text: string): Message {
  if (text.trim() === '') {
    return i18n.t('validation.emailRequired');
  }
  return EMAIL_ADDRESS.test(text.trim())
    ? validateText(text, { maxLength: limits.emailMaxLength })
    : i18n.t('validation.emailInvalid');
}

export function validateCurrentPassword(password: string): Message {
  return password === '' ? i18n.t('validation.passwordRequired') : undefined;
}

/** A password is not trimmed. */
export function validateNewPassword(password: string): Message {
  if ([...password].length < limits.passwordMinLength) {
    return i18n.t('validation.minLength', { minLength: limits.passwordMinLength });
  }
  return getUtf8Length(password) > limits.passwordMaxBytes
    ? i18n.t('validation.passwordMaxBytes', { maxBytes: limits.passwordMaxBytes })
    : undefined;
}

/** Ignores spaces and hyphens, as the server does. */
export function validateMailCode(text: string): Message {
  return text.replace(/[\s-]/g, '').length === limits.mailCodeLength
    ? undefined
    : i18n.t('validation.code', { length: limits.mailCodeLength });
}

export function validateOptionalWebsite(text: string): Message {
  return text.trim() === '' || WEBSITE.test(text.trim())
    ? validateText(text, { maxLength: limits.websiteMaxLength })
    : i18n.t('validation.website');
}

export function validateAmount(text: string): Message {
  const result = parseAmount(text);
  return result.status === 'invalid'
    ? i18n.t(`validation.amount.${result.cause}`, { maximum: limits.amountMaxEur })
    : undefined;
}

export function validateOptionalAmount(text: string): Message {
  return text.trim() === '' ? undefined : validateAmount(text);
}

/** Checks only the order. An empty or invalid bound passes. */
export function validateAmountOrder(minimumText: string, maximumText: string): Message {
  return (toAmountEur(maximumText) ?? Infinity) < (toAmountEur(minimumText) ?? 0)
    ? i18n.t('validation.field.below_minimum')
    : undefined;
}

export function validateSelection(selectedValues: unknown[]): Message {
  return selectedValues.length === 0 ? i18n.t('validation.field.too_few') : undefined;
}
