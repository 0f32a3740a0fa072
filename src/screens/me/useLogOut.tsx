import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { logOut, selectUnsentWriteCount, useAppDispatch, useAppSelector } from '../../store';

/** Logs out at once, or asks first when unsent writes would be lost. Render `logOutDialog`. */
export function useLogOut() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unsentWriteCount = useAppSelector(selectUnsentWriteCount);
  const [displayedCount, setDisplayedCount] = useState(0);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function confirmLogOut() {
    setIsDialogVisible(false);
    void dispatch(logOut());
  }

  function requestLogOut() {
    if (unsentWriteCount === 0) {
      confirmLogOut();
    } else {
      // The dialog keeps this count, so that it never reads "0" when the queue drains behind it.
      setDisplayedCount(unsentWriteCount);
      setIsDialogVisible(true);
    }
  }

  const logOutDialog = (
    <ConfirmDialog
      isVisible={isDialogVisible}
      icon={LogOut}
      title={t('me.logOut.title')}
      message={t('me.logOut.message', { count: displayedCount })}
      confirmLabel={t('me.logOut.confirm')}
      onConfirm={confirmLogOut}
      onCancel={() => setIsDialogVisible(false)}
    />
  );
  return { requestLogOut, logOutDialog };
}
