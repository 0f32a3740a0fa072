import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Match } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { PartnerLogo } from '../../components/PartnerLogo';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, LOGO_RADIUS_RATIO, radii, SCREEN_MARGIN } from '../../theme';

type Props = {
  matches: Match[];
  onEndReached: () => void;
};

const LOGO_SIZE = 62;
const RING_INSET = 5;
const TILE_PADDING = 6;

/** Keeps the whole words that fit under a logo, unless they are as short as "The". */
function shortenName(name: string): string {
  return /^.{4,10}(?= |$)/.exec(name)?.[0] ?? name;
}

function NewMatchTile({ match: { id, partner, isSeen } }: { match: Match }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      label={isSeen ? partner.name : `${partner.name}, ${t('matches.newMatch')}`}
      onPress={() => navigation.navigate('Chat', { matchId: id })}
      style={styles.tile}
    >
      <View style={[styles.ring, !isSeen && styles.unseenRing]}>
        <PartnerLogo partner={partner} size={LOGO_SIZE} />
        {!isSeen && <View style={styles.dot} />}
      </View>
      <AppText variant="caption" font="medium" align="center" numberOfLines={1} isCompact>
        {shortenName(partner.name)}
      </AppText>
    </Touchable>
  );
}

const renderTile: ListRenderItem<Match> = ({ item }) => <NewMatchTile match={item} />;

export function NewMatchStrip({ matches, onEndReached }: Props) {
  const styles = useStyles();
  return (
    <FlashList
      horizontal
      data={matches}
      renderItem={renderTile}
      keyExtractor={match => match.id}
      maintainVisibleContentPosition={{ disabled: true }}
      showsHorizontalScrollIndicator={false}
      onEndReached={onEndReached}
      contentContainerStyle={styles.strip}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: { paddingHorizontal: SCREEN_MARGIN - TILE_PADDING },
  tile: {
    width: LOGO_SIZE + 2 * (RING_INSET + TILE_PADDING),
    gap: 6,
    paddingHorizontal: TILE_PADDING,
    paddingTop: 6,
  },
  ring: {
    padding: RING_INSET - 2,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: LOGO_SIZE * LOGO_RADIUS_RATIO + RING_INSET,
  },
  unseenRing: { borderColor: colors.primary },
  dot: {
    position: 'absolute',
    top: -4,
    right: -4,
    width: 18,
    height: 18,
    borderWidth: 3,
    borderColor: colors.background,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
}));
