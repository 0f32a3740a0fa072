import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { createThemedStyles, sizes } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextBox, type TextBoxProps } from './TextBox';

type Props = TextBoxProps & {
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchBox({ label, value, onChangeText, style, ...boxProps }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <TextBox
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} size={19} color="textMuted" />}
      trailing={
        value !== '' && (
          <IconButton icon={X} label={t('common.clearSearch')} onPress={() => onChangeText('')} />
        )
      }
      style={[styles.box, style]}
      {...boxProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    minHeight: sizes.touchTarget,
    paddingRight: 0,
    borderWidth: 0,
    backgroundColor: colors.surfaceMuted,
  },
}));
