import { StyleSheet, View } from 'react-native';
import type { Credentials } from '../src/api/generated/schema';
import { AppText } from '../src/components/AppText';
import { Touchable } from '../src/components/Touchable';
import { sizes } from '../src/theme';
import { TEST_LOGINS } from './seed/testLogins';

type Props = {
  onLogIn(credentials: Credentials): void;
};

export function TestLoginButtons({ onLogIn }: Props) {
  return (
    <View style={styles.row}>
      {TEST_LOGINS.map(({ kind, email, password }) => (
        <Touchable
          key={kind}
          label={`Test ${kind}`}
          onPress={() => onLogIn({ email, password })}
          style={styles.button}
        >
          <AppText variant="caption" font="medium" color="primaryText" align="center">
            Test {kind}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  button: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
