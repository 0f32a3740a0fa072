import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { useOpenLink } from '../../hooks/useOpenLink';
import { splitLinks } from '../../utils/splitLinks';

type Props = {
  text: string;
  isOwn: boolean;
  /** Makes the text selectable and its links tappable. */
  isInteractive: boolean;
};

export function MessageText({ text, isOwn, isInteractive }: Props) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  if (!isInteractive) {
    return <AppText>{text}</AppText>;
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
