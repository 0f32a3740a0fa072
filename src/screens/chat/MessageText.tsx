import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { showToast } from '../../components/ToastHost';
import { splitLinks } from '../../utils/splitLinks';

type Props = {
  text: string;
  isOwn: boolean;
  /** Makes the text selectable and its links tappable. */
  isInteractive: boolean;
};

export function MessageText({ text, isOwn, isInteractive }: Props) {
  const { t } = useTranslation();
  if (!isInteractive) {
    return <AppText>{text}</AppText>;
  }

  function openLink(url: string) {
    // Android resolves only a lower-case scheme, and a keyboard capitalizes the first letter.
    Linking.openURL(url.replace(/^https?/i, scheme => scheme.toLowerCase())).catch(() =>
      showToast('error', t('chat.linkFailed')),
    );
  }

  return (
    <AppText selectable accessibilityHint={t(isOwn ? 'chat.ownMessage' : 'chat.partnerMessage')}>
      {splitLinks(text).map((part, index) =>
        part.isLink ? (
          <AppText
            key={index}
            role="link"
            font="medium"
            onPress={() => openLink(part.text)}
            style={styles.link}
          >
            {part.text}
          </AppText>
        ) : (
          part.text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
