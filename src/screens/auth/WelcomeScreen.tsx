import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { Credentials } from '../../api/generated/schema';
import { AccentTitle } from '../../components/AccentTitle';
import { AppText } from '../../components/AppText';
import { Wordmark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { Screen } from '../../components/Screen';
import { useFailureToast } from '../../hooks/useFailureToast';
import { logIn, useAppDispatch } from '../../store';
import { createThemedStyles, radii, SCREEN_MARGIN } from '../../theme';
import { SessionExpiredBanner } from './SessionExpiredBanner';
import { WelcomeCards } from './WelcomeCards';

type Props = {
  /** Lets an entry point add its own controls below the buttons. */
  renderFooter?: (logIn: (credentials: Credentials) => void) => ReactNode;
};

const MIN_LARGE_TEXT_HEIGHT = 640;

export function WelcomeScreen({ renderFooter }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showFailure = useFailureToast();
  const hasSmallText = useWindowDimensions().height < MIN_LARGE_TEXT_HEIGHT;

  function logInWith(credentials: Credentials) {
    dispatch(logIn(credentials)).unwrap().catch(showFailure);
  }

  return (
    <Screen style={styles.screen}>
      <View style={[styles.circle, styles.upperCircle]} />
      <View style={[styles.circle, styles.lowerCircle]} />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.wordmark}>
          <Wordmark />
        </View>
        <WelcomeCards />
        <View style={styles.statement}>
          <AccentTitle
            text={t('auth.welcome.title')}
            variant={hasSmallText ? 'title' : 'display'}
            align="center"
          />
          <AppText variant={hasSmallText ? 'detail' : 'body'} color="textMuted" align="center">
            {t('auth.welcome.message')}
          </AppText>
        </View>
        <Footer>
          <SessionExpiredBanner />
          <Button label={t('auth.signUp')} onPress={() => navigation.navigate('SignUp')} />
          <Button
            label={t('auth.logIn')}
            variant="secondary"
            onPress={() => navigation.navigate('LogIn')}
          />
          {renderFooter?.(logInWith)}
        </Footer>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { overflow: 'hidden', backgroundColor: colors.primaryTint },
  circle: {
    position: 'absolute',
    width: 360,
    height: 360,
    borderRadius: radii.round,
    backgroundColor: colors.ownBubble,
    opacity: 0.7,
  },
  upperCircle: { top: -170, right: -150 },
  lowerCircle: { top: '30%', left: -190 },
  content: { flexGrow: 1, justifyContent: 'space-evenly' },
  wordmark: { alignItems: 'center', paddingTop: 12 },
  statement: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 20 },
}));
