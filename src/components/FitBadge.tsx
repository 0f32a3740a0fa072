import { useTranslation } from 'react-i18next';
import { Tag } from './Tag';

type Props = {
  score: number;
};

export function FitBadge({ score }: Props) {
  const { t } = useTranslation();
  return <Tag tone="successFill" label={t('profile.fit', { score })} />;
}
