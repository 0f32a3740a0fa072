import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = PropsWithChildren<{
  title?: string;
  /** Adds a back button. Without one, `title` is set large, as on a tab. */
  onBack?: () => void;
}>;

export function ScreenHeader({ title, onBack, children }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon={ArrowLeft}
          label={t('common.back')}
          onPress={onBack}
          style={styles.back}
        />
      )}
      {title !== undefined && (
        <AppText
          role="heading"
          variant={onBack ? 'heading' : 'title'}
          numberOfLines={1}
          isCompact
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: SCREEN_MARGIN,
  },
  back: { marginLeft: -12 },
  title: { flex: 1 },
});
