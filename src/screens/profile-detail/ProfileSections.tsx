import ExternalLink from 'lucide-react-native/icons/external-link';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Founder, Profile } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { OverlapTags } from '../../components/OverlapTags';
import { Touchable } from '../../components/Touchable';
import { useOpenLink } from '../../hooks/useOpenLink';
import { createThemedStyles, radii, sizes } from '../../theme';
import { getInitials } from '../../utils/monogram';

type Props = {
  profile: Profile;
  /** Highlights what the two have in common. Null in a preview of the own profile. */
  viewerProfile: Profile | null;
};

/** The long-form fields of a profile. Empty fields are left out. */
export function ProfileSections({ profile, viewerProfile }: Props) {
  const { t } = useTranslation();
  const { startup, investor, cooperationModels, website } = profile;
  return (
    <>
      <TextSection title={t('detail.businessModel')} text={startup?.businessModel} />
      <TextSection title={t('detail.thesis')} text={investor?.thesis} />
      <TextSection title={t('detail.portfolio')} text={investor?.portfolio} />
      {startup && (
        <Section title={t('detail.founders')}>
          {startup.founders.map((founder, index) => (
            <FounderRow key={index} {...founder} />
          ))}
        </Section>
      )}
      <Section title={t('detail.industries')}>
        <OverlapTags
          values={profile.industries}
          ownValues={viewerProfile?.industries ?? []}
          getLabel={industry => t(`enums.industry.${industry}`)}
        />
      </Section>
      {cooperationModels.length > 0 && (
        <Section title={t(startup ? 'detail.cooperationSought' : 'detail.cooperationOffered')}>
          <OverlapTags
            values={cooperationModels}
            ownValues={viewerProfile?.cooperationModels ?? []}
            getLabel={model => t(`enums.cooperationModel.${model}`)}
          />
        </Section>
      )}
      {website && (
        <Section title={t('detail.website')}>
          <WebsiteLink url={website} />
        </Section>
      )}
    </>
  );
}

function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

function TextSection({ title, text }: { title: string; text: string | undefined }) {
  if (!text) {
    return null;
  }
  return (
    <Section title={title}>
      <AppText selectable>{text}</AppText>
    </Section>
  );
}

function FounderRow({ name, role, bio }: Founder) {
  const styles = useStyles();
  return (
    <View accessible style={styles.founder}>
      <View aria-hidden style={styles.avatar}>
        <AppText variant="bodyStrong" color="primaryText" allowFontScaling={false}>
          {getInitials(name)}
        </AppText>
      </View>
      <View style={styles.founderTexts}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="caption" color="textMuted">
          {role}
        </AppText>
        {bio !== '' && (
          <AppText variant="detail" style={styles.bio}>
            {bio}
          </AppText>
        )}
      </View>
    </View>
  );
}

function WebsiteLink({ url }: { url: string }) {
  const openLink = useOpenLink();
  const styles = useStyles();
  const label = url.replace(/^https?:\/\/|\/$/g, '');
  return (
    <Touchable role="link" label={label} onPress={() => openLink(url)} style={styles.link}>
      <AppText font="medium" color="primaryText" numberOfLines={1} style={styles.linkLabel}>
        {label}
      </AppText>
      <Icon icon={ExternalLink} size={16} color="primaryText" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  section: { gap: 8, marginTop: 10 },
  founder: { flexDirection: 'row', gap: 12, paddingVertical: 4 },
  avatar: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primaryTint,
  },
  founderTexts: { flex: 1 },
  bio: { marginTop: 4 },
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -8,
  },
  linkLabel: { flexShrink: 1 },
}));
