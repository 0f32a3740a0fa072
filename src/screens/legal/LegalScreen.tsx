import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { createThemedStyles, radii } from '../../theme';
import { DocumentScreen } from './DocumentScreen';
import { useSupportContact } from './useSupportContact';

type Props = {
  route: Pick<RootScreenProps<'Legal'>['route'], 'params'>;
};

export function LegalScreen({ route }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { operator } = useServices().config;
  const { contactSupport } = useSupportContact();
  const { title, summary, sections } = t(`legal.${route.params.document}`, {
    returnObjects: true,
    operatorName: operator.name,
    supportEmail: operator.supportEmail,
  });
  return (
    <DocumentScreen title={title}>
      <View style={[styles.box, styles.summary]}>
        <AppText variant="label" color="primaryText">
          {t('legal.summaryTitle')}
        </AppText>
        <AppText>{summary}</AppText>
      </View>
      {sections.map(({ heading, paragraphs }) => (
        <View key={heading} style={styles.section}>
          <AppText role="heading" variant="heading">
            {heading}
          </AppText>
          {paragraphs.map(paragraph => (
            <AppText key={paragraph} selectable color="textMuted">
              {paragraph}
            </AppText>
          ))}
        </View>
      ))}
      <View style={[styles.box, styles.operator]}>
        <AppText role="heading" variant="label" color="textMuted">
          {t('legal.operatorTitle')}
        </AppText>
        <AppText selectable>
          {[operator.name, operator.address, operator.supportEmail].join('\n')}
        </AppText>
        <Button
          label={t('legal.contactSupport')}
          icon={Mail}
          variant="secondary"
          isSmall
          onPress={contactSupport}
          style={styles.button}
        />
      </View>
    </DocumentScreen>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: { gap: 4, padding: 16, borderRadius: radii.box },
  summary: { backgroundColor: colors.primaryTint },
  operator: { backgroundColor: colors.surfaceMuted },
  section: { gap: 8 },
  button: { marginTop: 8 },
}));
