import Earth from 'lucide-react-native/icons/earth';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MapPin from 'lucide-react-native/icons/map-pin';
import Scale from 'lucide-react-native/icons/scale';
import Shapes from 'lucide-react-native/icons/shapes';
import Type from 'lucide-react-native/icons/type';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useOpenLink } from '../../hooks/useOpenLink';
import { DocumentScreen } from '../legal/DocumentScreen';

const CREDITS = [
  { key: 'outfit', name: 'Outfit', icon: Type, url: 'https://github.com/Outfitio/Outfit-Fonts' },
  {
    key: 'yeseva',
    name: 'Yeseva One',
    icon: Type,
    url: 'https://fonts.google.com/specimen/Yeseva+One',
  },
  { key: 'lucide', name: 'Lucide', icon: Shapes, url: 'https://lucide.dev/license' },
  { key: 'geoNames', name: 'GeoNames', icon: MapPin, url: 'https://www.geonames.org/' },
  {
    key: 'creativeCommons',
    name: 'CC BY 4.0',
    icon: Scale,
    url: 'https://creativecommons.org/licenses/by/4.0/',
  },
  { key: 'cldr', name: 'Unicode CLDR', icon: Earth, url: 'https://www.unicode.org/license.txt' },
] as const;

export function CreditsScreen() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <DocumentScreen title={t('me.credits.title')}>
      <AppText color="textMuted">{t('me.credits.message')}</AppText>
      <View>
        {CREDITS.map(({ key, name, icon, url }) => (
          <ListRow
            key={key}
            role="link"
            icon={icon}
            label={name}
            description={t(`me.credits.${key}`)}
            trailing={<Icon icon={ExternalLink} size={18} color="textMuted" />}
            onPress={() => openLink(url)}
          />
        ))}
      </View>
    </DocumentScreen>
  );
}
