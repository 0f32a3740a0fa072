import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../i18n';
import { messageRetried, useAppDispatch } from '../../store';
import { createThemedStyles, radii } from '../../theme';
import { formatDay } from '../../utils/formatTime';
import type { BubbleModel } from './chatEntries';
import { MessageFooter } from './MessageFooter';
import { MessageText } from './MessageText';

type Props = BubbleModel;

function MessageBubbleView(props: Props) {
  const { clientId, text, sentAt, status, startsDay, endsGroup } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isOwn = status !== null;
  const isFailed = status === 'failed';

  const messageStyle = [styles.message, isOwn && styles.ownMessage];
  const content = (
    <>
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.partnerBubble]}>
        <MessageText text={text} isOwn={isOwn} isInteractive={!isFailed} />
      </View>
      {endsGroup && <MessageFooter sentAt={sentAt} status={status} />}
    </>
  );

  return (
    <View style={[styles.row, endsGroup && styles.groupEnd]}>
      {startsDay && (
        <AppText
          role="heading"
          variant="caption"
          color="textMuted"
          align="center"
          style={styles.day}
        >
          {formatDay(t, sentAt, language, 'long')}
        </AppText>
      )}
      {isFailed ? (
        <Touchable
          label={`${text}, ${t('chat.failed')}`}
          onPress={() => dispatch(messageRetried({ clientId }))}
          style={messageStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={messageStyle}>{content}</View>
      )}
    </View>
  );
}

export const MessageBubble = memo(MessageBubbleView);

const useStyles = createThemedStyles(colors => ({
  row: { paddingHorizontal: 16, paddingBottom: 4 },
  groupEnd: { paddingBottom: 8 },
  day: { paddingTop: 8, paddingBottom: 12 },
  message: { maxWidth: '82%', alignSelf: 'flex-start', alignItems: 'flex-start', gap: 4 },
  ownMessage: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.bubble,
  },
  ownBubble: { borderBottomRightRadius: radii.small, backgroundColor: colors.ownBubble },
  partnerBubble: { borderBottomLeftRadius: radii.small, backgroundColor: colors.surfaceMuted },
}));
