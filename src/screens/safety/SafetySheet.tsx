import Ban from 'lucide-react-native/icons/ban';
import HeartOff from 'lucide-react-native/icons/heart-off';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/ToastHost';
import { type AppThunk, blockProfile, reportProfile, unmatch, useAppDispatch } from '../../store';
import { ReportForm, type ReportValues } from './ReportForm';
import { SafetyConfirmation } from './SafetyConfirmation';
import { SafetyMenu } from './SafetyMenu';

export type SafetyView = 'menu' | 'report' | 'block' | 'unmatch';

type Props = {
  /** Null closes the sheet. */
  view: SafetyView | null;
  onChangeView: (view: SafetyView | null) => void;
  target: { id: string; name: string };
  /** Adds Unmatch to the menu. */
  matchId?: string;
  /** Called after a report, block or unmatch, once the sheet has left the screen. */
  onDone: () => void;
};

/** Every view shares one sheet, because iOS presents only one modal at a time. */
export function SafetySheet({ view, onChangeView, target, matchId, onDone }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { name } = target;
  // The form outlives the sheet's content, so closing the sheet keeps a typed note.
  const reportForm = useForm<ReportValues>({ defaultValues: { note: '' } });
  const confirmedAction = useRef<(() => void) | null>(null);

  // The last view stays rendered during the exit animation.
  const [displayedView, setDisplayedView] = useState(view ?? 'menu');
  if (view !== null && view !== displayedView) {
    setDisplayedView(view);
  }

  function closeSheet() {
    onChangeView(null);
  }

  /** The write can remove the screen that presents the sheet, so it waits for the dismissal. */
  function confirmWrite(write: AppThunk, successMessage: string) {
    confirmedAction.current = () => {
      dispatch(write);
      showToast('success', successMessage);
    };
    closeSheet();
  }

  function handleDismissed() {
    const runAction = confirmedAction.current;
    confirmedAction.current = null;
    if (runAction) {
      runAction();
      onDone();
    }
  }

  // A confirmed write is also applied when the screen is removed before the dismissal.
  useEffect(() => () => confirmedAction.current?.(), []);

  return (
    <Sheet
      isVisible={view !== null}
      title={displayedView === 'menu' ? name : t(`safety.${displayedView}.title`, { name })}
      onClose={closeSheet}
      onDismissed={handleDismissed}
    >
      {displayedView === 'menu' && (
        <SafetyMenu hasUnmatch={matchId !== undefined} onSelect={onChangeView} />
      )}
      {displayedView === 'report' && (
        <ReportForm
          form={reportForm}
          onSubmit={({ reason, note }) =>
            confirmWrite(
              reportProfile({ targetId: target.id, reason, note: note.trim() }),
              t('safety.report.done', { name }),
            )
          }
        />
      )}
      {displayedView === 'block' && (
        <SafetyConfirmation
          icon={Ban}
          message={t('safety.block.message')}
          confirmLabel={t('safety.block.action')}
          onConfirm={() =>
            confirmWrite(blockProfile({ targetId: target.id }), t('safety.block.done', { name }))
          }
          onCancel={closeSheet}
        />
      )}
      {displayedView === 'unmatch' && matchId !== undefined && (
        <SafetyConfirmation
          icon={HeartOff}
          message={t('safety.unmatch.message')}
          confirmLabel={t('safety.unmatch.action')}
          onConfirm={() => confirmWrite(unmatch(matchId), t('safety.unmatch.done', { name }))}
          onCancel={closeSheet}
        />
      )}
    </Sheet>
  );
}
