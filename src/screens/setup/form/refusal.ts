import type { FieldErrorCode } from '../../../api/generated/schema';
import { i18n } from '../../../i18n';
import type { ProfileFormValues } from '../../../store';
import { checkFields, type FieldCheck, type ProfilePath } from './validation';

type ServerErrors = Record<string, FieldErrorCode>;

/** The server's paths equal the form's, except for images. */
function getServerError(
  path: ProfilePath,
  values: ProfileFormValues,
  serverErrors: ServerErrors,
): FieldErrorCode | undefined {
  if (path === 'logo') {
    return serverErrors.logoUrl;
  }
  if (path === 'photos') {
    return values.photos.map((_, index) => serverErrors[`photoUrls.${index}`]).find(Boolean);
  }
  return serverErrors[path];
}

/** Returns the fields of the form that the server refused. */
export function listRefusedFields(
  values: ProfileFormValues,
  serverErrors: ServerErrors,
): FieldCheck[] {
  return checkFields(values, 'images').flatMap(({ step, path }) => {
    const code = getServerError(path, values, serverErrors);
    return code ? [{ step, path, message: i18n.t(`validation.field.${code}`) }] : [];
  });
}

/** Returns the images that the server still has. It removes an upload that no profile uses. */
export function getRemainingImages(
  { logo, photos }: ProfileFormValues,
  serverErrors: ServerErrors,
): Pick<ProfileFormValues, 'logo' | 'photos'> {
  return {
    logo: serverErrors.logoUrl === 'unknown_media' ? null : logo,
    photos: photos.filter((_, index) => serverErrors[`photoUrls.${index}`] !== 'unknown_media'),
  };
}
