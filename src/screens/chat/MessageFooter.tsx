import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { ColorName } from '../../theme';
import { formatClockTime } from '../../utils/formatTime';
import type { DeliveryStatus } from './chatEntries';

type Props = {
  sentAt: number;
  status: DeliveryStatus | null;
};

const STATUS_ICONS: Record<DeliveryStatus, { icon: LucideIcon; color: ColorName }> = {
  sending: { icon: Clock, color: 'textMuted' },
  failed: { icon: CircleAlert, color: 'error' },
  sent: { icon: Check, color: 'textMuted' },
  read: { icon: CheckCheck, color: 'primaryText' },
};

/** The time of a group of messages and, for own ones, their delivery status. */
export function MessageFooter({ sentAt, status }: Props) {
  const { t } = useTranslation();
  const isStored = status !== 'sending' && status !== 'failed';
  return (
    <View style={styles.footer}>
      {isStored && (
        <AppText variant="small" color="textMuted">
          {formatClockTime(sentAt)}
        </AppText>
      )}
      {status !== null && (
        <>
          <Icon {...STATUS_ICONS[status]} size={14} />
          <AppText
            variant="small"
            color={status === 'failed' ? 'error' : 'textMuted'}
            style={styles.status}
          >
            {t(`chat.${status}`)}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
  },
  status: { flexShrink: 1 },
});
