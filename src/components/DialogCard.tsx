import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, radii } from '../theme';
import { AppText } from './AppText';

type Props = PropsWithChildren<{
  title: string;
  message?: string;
  /** Shown above the title, such as an icon or a spinner. */
  illustration?: ReactNode;
}>;

/** The backdrop and card of a dialog. `children` are its buttons. */
export function DialogCard({ title, message, illustration, children }: Props) {
  const styles = useStyles();
  return (
    <View aria-modal role="alertdialog" aria-label={title} style={styles.backdrop}>
      <ScrollView bounces={false} style={styles.card} contentContainerStyle={styles.content}>
        {illustration && <View style={styles.illustration}>{illustration}</View>}
        <AppText role="heading" variant="heading" font="bold" align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textMuted" align="center">
            {message}
          </AppText>
        )}
        {children && <View style={styles.buttons}>{children}</View>}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 28,
    paddingVertical: 56,
    backgroundColor: colors.backdrop,
  },
  card: {
    width: '100%',
    maxWidth: 330,
    flexGrow: 0,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  content: { gap: 8, padding: 20, paddingTop: 24 },
  illustration: { alignItems: 'center', marginBottom: 6 },
  buttons: { gap: 10, marginTop: 12 },
}));
