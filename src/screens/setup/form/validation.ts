import type { FieldPath } from 'react-hook-form';
import { limits } from '../../../api/generated/limits';
import { i18n } from '../../../i18n';
import type { DraftImage, ProfileFormValues, ProfileStep } from '../../../store';
import {
  validateAmount,
  validateAmountOrder,
  validateOptionalWebsite,
  validateSelection,
  validateText,
} from '../../../utils/validation/validators';

export type ProfilePath = FieldPath<ProfileFormValues>;

/** A field of the form, with its error if it is invalid. */
export type FieldCheck = { step: ProfileStep; path: ProfilePath; message: string | undefined };

type Check = [path: ProfilePath, message: string | undefined];

export const PROFILE_STEPS: ProfileStep[] = ['basics', 'details', 'images'];

function validateRequiredText(text: string, maxLength: number) {
  return validateText(text, { minLength: 1, maxLength });
}

function validateLongText(text: string) {
  return validateText(text, { maxLength: limits.longTextMaxLength });
}

export function validateLogo(logo: DraftImage | null): string | undefined {
  if (logo === null) {
    return i18n.t('setup.images.logoRequired');
  }
  return logo.url === null ? i18n.t('setup.images.logoFailed') : undefined;
}

export function validatePhotos(photos: DraftImage[]): string | undefined {
  const count = photos.filter(photo => photo.url === null).length;
  return count > 0 ? i18n.t('setup.images.photosFailed', { count }) : undefined;
}

function checkBasics({ name, tagline, industries, website }: ProfileFormValues): Check[] {
  return [
    [
      'name',
      validateText(name, { minLength: limits.nameMinLength, maxLength: limits.nameMaxLength }),
    ],
    ['tagline', validateText(tagline, { maxLength: limits.taglineMaxLength })],
    ['industries', validateSelection(industries)],
    ['website', validateOptionalWebsite(website)],
  ];
}

function checkStartup({ startup }: ProfileFormValues): Check[] {
  return [
    ['startup.stage', startup.stage.length > 0 ? undefined : i18n.t('setup.startup.stageRequired')],
    ['startup.fundingSoughtEur', validateAmount(startup.fundingSoughtEur)],
    ['startup.businessModel', validateLongText(startup.businessModel)],
    ...startup.founders.flatMap(({ name, role, bio }, index): Check[] => [
      [`startup.founders.${index}.name`, validateRequiredText(name, limits.founderNameMaxLength)],
      [`startup.founders.${index}.role`, validateRequiredText(role, limits.founderRoleMaxLength)],
      [
        `startup.founders.${index}.bio`,
        validateText(bio, { maxLength: limits.founderBioMaxLength }),
      ],
    ]),
  ];
}

function checkInvestor({ investor }: ProfileFormValues): Check[] {
  const { ticketMinEur, ticketMaxEur } = investor;
  return [
    ['investor.stages', validateSelection(investor.stages)],
    ['investor.ticketMinEur', validateAmount(ticketMinEur)],
    [
      'investor.ticketMaxEur',
      validateAmount(ticketMaxEur) ?? validateAmountOrder(ticketMinEur, ticketMaxEur),
    ],
    ['investor.thesis', validateLongText(investor.thesis)],
    ['investor.portfolio', validateLongText(investor.portfolio)],
  ];
}

/** Checks the fields of every step up to `lastStep`, in the order in which they are shown. */
export function checkFields(values: ProfileFormValues, lastStep: ProfileStep): FieldCheck[] {
  const checksByStep: Record<ProfileStep, Check[]> = {
    basics: checkBasics(values),
    details: values.kind === 'startup' ? checkStartup(values) : checkInvestor(values),
    images: [
      ['logo', validateLogo(values.logo)],
      ['photos', validatePhotos(values.photos)],
    ],
  };
  return PROFILE_STEPS.slice(0, PROFILE_STEPS.indexOf(lastStep) + 1).flatMap(step =>
    checksByStep[step].map(([path, message]) => ({ step, path, message })),
  );
}
