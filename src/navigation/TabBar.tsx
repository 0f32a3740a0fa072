import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Layers from 'lucide-react-native/icons/layers';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { AppText } from '../components/AppText';
import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { selectMatchBadgeCount, useAppSelector } from '../store';
import { createThemedStyles } from '../theme';
import type { TabParamList } from './routes';

const TAB_ICONS = { Discover: Layers, Matches: MessageCircle, Me: CircleUserRound };

/** The home bar of iOS leaves a margin within its inset. Android's navigation bar does not. */
const INSET_OVERLAP = Platform.OS === 'android' ? 0 : 6;

/** iOS has no tab role, so VoiceOver would read a tab as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const matchBadgeCount = useAppSelector(selectMatchBadgeCount);
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - INSET_OVERLAP, 0) }]}
    >
      {state.routes.map((route, index) => {
        const tabName = route.name as keyof TabParamList;
        const name = t(`tabs.${tabName}`);
        const count = tabName === 'Matches' ? matchBadgeCount : 0;
        const isSelected = index === state.index;
        const color = isSelected ? 'primaryText' : 'textMuted';
        return (
          <Touchable
            key={tabName}
            role={TAB_ROLE}
            label={count > 0 ? t('tabs.withBadge', { name, count }) : name}
            aria-selected={isSelected}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(tabName);
            }}
            style={styles.tab}
          >
            <View>
              <Icon icon={TAB_ICONS[tabName]} size={24} color={color} />
              <CountBadge count={count} style={styles.badge} />
            </View>
            <AppText variant="small" font="semiBold" color={color} isCompact>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 9, paddingBottom: 4 },
  badge: { position: 'absolute', top: -6, left: 15 },
}));
