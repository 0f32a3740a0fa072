import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SwipeDecision } from '../../api/generated/schema';
import { IconButton } from '../../components/IconButton';
import { shadows, useIsShortScreen } from '../../theme';

type Props = {
  hasCard: boolean;
  canUndo: boolean;
  onSwipe: (decision: SwipeDecision) => void;
  onUndo: () => void;
  onOpen: () => void;
};

export function DeckActions({ hasCard, canUndo, onSwipe, onUndo, onOpen }: Props) {
  const { t } = useTranslation();
  const mainButtonSize = useIsShortScreen() ? 48 : 64;
  return (
    <View style={styles.row}>
      <IconButton
        icon={Undo2}
        label={t('discover.undo')}
        variant="outlined"
        isDisabled={!canUndo}
        onPress={onUndo}
      />
      <IconButton
        icon={X}
        label={t('discover.pass')}
        variant="raised"
        size={mainButtonSize}
        isDisabled={!hasCard}
        onPress={() => onSwipe('pass')}
      />
      <IconButton
        icon={Heart}
        label={t('discover.like')}
        variant="primary"
        size={mainButtonSize}
        isIconFilled
        isDisabled={!hasCard}
        onPress={() => onSwipe('like')}
        style={styles.likeButton}
      />
      <IconButton
        icon={Info}
        label={t('discover.details')}
        variant="outlined"
        isDisabled={!hasCard}
        onPress={onOpen}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 22,
    paddingTop: 18,
    paddingBottom: 12,
  },
  likeButton: { boxShadow: shadows.primary },
});
