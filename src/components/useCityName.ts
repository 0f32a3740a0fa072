import type { Profile } from '../api/generated/schema';
import { useLanguage } from '../i18n';
import { getCityName } from '../utils/cityNames';

/** Returns the city of `profile` in the app's language. */
export function useCityName(profile: Profile | null): string | null {
  const language = useLanguage();
  return profile?.city ? getCityName(profile.city, profile.countryCode, language) : null;
}
