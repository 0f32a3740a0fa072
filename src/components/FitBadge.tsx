import { useTranslation } from 'react-i18next';
import { Tag } from './Tag';

type Props = {
  score: number;
};

/** Below it the badge is neutral, since green would recommend the profile. */
const MIN_GOOD_SCORE = 50;

export function FitBadge({ score }: Props) {
  const { t } = useTranslation();
  return (
    <Tag
      tone={score >= MIN_GOOD_SCORE ? 'successFill' : 'neutral'}
      label={t('profile.fit', { score })}
    />
  );
}
