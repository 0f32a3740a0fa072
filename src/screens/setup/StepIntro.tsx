import { useTranslation } from 'react-i18next';
import type { ProfileKind } from '../../api/generated/schema';
import { ScreenIntro } from '../../components/ScreenIntro';
import type { ProfileStep } from '../../store';

type Props = {
  step: ProfileStep;
  kind: ProfileKind;
};

export function StepIntro({ step, kind }: Props) {
  const { t } = useTranslation();
  const key = `setup.intros.${step === 'details' ? kind : step}` as const;
  return <ScreenIntro title={t(`${key}.title`)} message={t(`${key}.message`)} />;
}
