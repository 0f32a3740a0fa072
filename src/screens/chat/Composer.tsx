import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { limits } from '../../api/generated/limits';
import { AppText } from '../../components/AppText';
import { ErrorText } from '../../components/ErrorText';
import { IconButton } from '../../components/IconButton';
import {
  chatDraftChanged,
  messageQueued,
  selectChatDraft,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import {
  createThemedStyles,
  maxFontScales,
  radii,
  sizes,
  typography,
  useColors,
} from '../../theme';
import { getTextLength, validateText } from '../../utils/validation/validators';

type Props = {
  matchId: string;
};

const COUNTER_THRESHOLD = 200;
const MAX_VISIBLE_LINE_COUNT = 5;
const VERTICAL_PADDING = (sizes.touchTarget - typography.body.lineHeight) / 2;

export function Composer({ matchId }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => selectChatDraft(state, matchId));

  const length = getTextLength(draft);
  const remainingCount = limits.messageMaxLength - length;
  const error =
    remainingCount < 0
      ? t('chat.tooLong', { count: -remainingCount })
      : validateText(draft, { maxLength: limits.messageMaxLength });

  // iOS measures the previous text when `value` is reset, so an empty input is held to one line.
  const lineScale = Math.min(Math.max(fontScale, 1), maxFontScales.text);
  const maxLineCount = draft === '' ? lineScale : MAX_VISIBLE_LINE_COUNT;
  const maxHeight = Math.ceil(maxLineCount * typography.body.lineHeight) + 2 * VERTICAL_PADDING;

  return (
    <View style={styles.composer}>
      <ErrorText message={error} />
      {error === undefined && remainingCount <= COUNTER_THRESHOLD && (
        <AppText variant="caption" color="textMuted">
          {t('chat.remaining', { count: remainingCount })}
        </AppText>
      )}
      <View style={styles.controls}>
        <TextInput
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={maxFontScales.text}
          multiline
          value={draft}
          onChangeText={text => dispatch(chatDraftChanged({ matchId, text }))}
          style={[styles.input, { maxHeight }]}
        />
        <IconButton
          icon={SendHorizontal}
          label={t('chat.send')}
          variant="primary"
          isDisabled={length === 0 || error !== undefined}
          onPress={() => dispatch(messageQueued({ matchId, text: draft.trim() }))}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  composer: { gap: 8 },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 16,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
    color: colors.text,
  },
}));
