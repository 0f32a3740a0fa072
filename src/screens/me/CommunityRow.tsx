import DoorOpen from 'lucide-react-native/icons/door-open';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Community } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Tag } from '../../components/Tag';
import { showToast } from '../../components/ToastHost';
import { Touchable } from '../../components/Touchable';
import { useFailureToast } from '../../hooks/useFailureToast';
import { leaveCommunity, useAppDispatch } from '../../store';
import { sizes } from '../../theme';

type Props = {
  community: Community;
};

export function CommunityRow({ community: { id, name } }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showFailure = useFailureToast();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  async function confirmLeave() {
    setIsDialogVisible(false);
    try {
      await dispatch(leaveCommunity(id)).unwrap();
      showToast('success', t('me.communities.left', { name }));
    } catch (error) {
      showFailure(error);
    }
  }

  return (
    <View style={styles.row}>
      <Tag label={name} icon={Users} tone="primary" />
      <Touchable
        label={t('me.communities.leaveLabel', { name })}
        onPress={() => setIsDialogVisible(true)}
        style={styles.leave}
      >
        <AppText variant="label" color="textMuted" isCompact>
          {t('me.communities.leave')}
        </AppText>
      </Touchable>
      <ConfirmDialog
        isVisible={isDialogVisible}
        icon={DoorOpen}
        title={t('me.communities.leaveTitle', { name })}
        message={t('me.communities.leaveMessage')}
        confirmLabel={t('me.communities.leave')}
        onConfirm={confirmLeave}
        onCancel={() => setIsDialogVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  leave: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingLeft: 16 },
});
