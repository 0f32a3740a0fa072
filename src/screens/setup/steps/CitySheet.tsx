import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type TextInput } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Footer } from '../../../components/Footer';
import { ListRow } from '../../../components/ListRow';
import { SearchBox } from '../../../components/SearchBox';
import { Sheet, SHEET_TRANSITION_MS } from '../../../components/Sheet';
import { useLanguage } from '../../../i18n';
import { SCREEN_MARGIN } from '../../../theme';
import {
  type City,
  type CitySearchResult,
  MIN_QUERY_LENGTH,
  searchCities,
} from '../../../utils/cities';
import { getCityName } from '../../../utils/cityNames';
import { getCountryName } from '../../../utils/countries';

type SearchProps = {
  canRemove: boolean;
  onSelect: (city: City | null) => void;
};

type Props = SearchProps & {
  isVisible: boolean;
  onClose: () => void;
};

function CitySearch({ canRemove, onSelect }: SearchProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const results = searchCities(query);
  const hasQuery = query.trim().length >= MIN_QUERY_LENGTH;
  const inputRef = useRef<TextInput>(null);

  // On Android `autoFocus` opens no keyboard, since it runs before a Modal's window has the focus.
  useEffect(() => {
    const timer = setTimeout(() => inputRef.current?.focus(), SHEET_TRANSITION_MS);
    return () => clearTimeout(timer);
  }, []);

  function describeResult({ city, landmarkName }: CitySearchResult): string {
    const country = getCountryName(city.countryCode, language);
    return landmarkName
      ? t('setup.city.nearLandmark', {
          country,
          landmarkName: getCityName(landmarkName, city.countryCode, language),
        })
      : country;
  }

  return (
    <>
      <SearchBox
        ref={inputRef}
        label={t('setup.city.search')}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => results[0] && onSelect(results[0].city)}
        style={styles.search}
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.results}>
        {canRemove && !hasQuery && (
          <ListRow icon={MapPinOff} label={t('setup.city.remove')} onPress={() => onSelect(null)} />
        )}
        {results.map(result => (
          <ListRow
            key={`${result.city.name} ${result.city.lat} ${result.city.lng}`}
            icon={MapPin}
            label={getCityName(result.city.name, result.city.countryCode, language)}
            description={describeResult(result)}
            onPress={() => onSelect(result.city)}
          />
        ))}
        {results.length === 0 && (
          <AppText role="status" color="textMuted" align="center" style={styles.message}>
            {t(hasQuery ? 'setup.city.noResults' : 'setup.city.searchPrompt')}
          </AppText>
        )}
      </ScrollView>
      <Footer>
        <AppText variant="small" color="textMuted" align="center" isCompact>
          {t('setup.city.credit')}
        </AppText>
      </Footer>
    </>
  );
}

export function CitySheet({ isVisible, onClose, ...searchProps }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={isVisible} title={t('setup.city.placeholder')} isFullHeight onClose={onClose}>
      <CitySearch {...searchProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_MARGIN, marginBottom: 8 },
  results: { paddingHorizontal: SCREEN_MARGIN },
  message: { padding: 32 },
});
