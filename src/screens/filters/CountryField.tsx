import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '../../api/generated/limits';
import { ChipSelect } from '../../components/ChipSelect';
import { Field } from '../../components/Field';
import { SearchBox } from '../../components/SearchBox';
import { useLanguage } from '../../i18n';
import { getCountryName, searchCountries } from '../../utils/countries';

type Props = {
  /** Offered without a search. */
  ownCountryCode: string | null;
  countryCodes: string[];
  onChange: (countryCodes: string[]) => void;
};

const MAX_RESULT_COUNT = 6;

export function CountryField({ ownCountryCode, countryCodes, onChange }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const results = isSearching ? searchCountries(query, language).slice(0, MAX_RESULT_COUNT) : [];
  const defaultOptions = new Set(ownCountryCode ? [ownCountryCode, ...countryCodes] : countryCodes);
  // The chips lie above the input, where the keyboard cannot cover them.
  return (
    <Field
      label={t('filters.countries')}
      hint={isSearching && results.length === 0 ? t('filters.noCountries') : undefined}
    >
      <ChipSelect
        options={isSearching ? results.map(country => country.code) : [...defaultOptions]}
        selectedValues={countryCodes}
        maxCount={limits.filterCountryMaxCount}
        getLabel={code => getCountryName(code, language)}
        onChange={selectedCodes => {
          onChange(selectedCodes);
          setQuery('');
        }}
      />
      <SearchBox label={t('filters.searchCountries')} value={query} onChangeText={setQuery} />
    </Field>
  );
}
