import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../../components/display/IconBadge';
import { ListRow } from '../../../components/layout/ListRow';
import { Screen } from '../../../components/layout/Screen';
import { Section } from '../../../components/layout/Section';
import { SoundCredit } from '../../Alerts/components/SoundCredit';
import { BrandHero } from '../../Auth/components/BrandHero';

const PRIVACY_ICONS = {
  tracking: 'eye-off',
  photos: 'happy',
  records: 'folder-open',
  visibility: 'people',
  rights: 'shield-checkmark',
};
const CREDIT_ICONS = { cities: 'location', typeface: 'text', prayerTimes: 'moon', icons: 'shapes' };

function TopicRows({ iconsByTopic }) {
  const { t } = useTranslation();
  return Object.entries(iconsByTopic).map(([topic, icon]) => (
    <ListRow
      key={topic}
      leading={<IconBadge icon={icon} />}
      title={t(`settings.about.topics.${topic}.title`)}
      subtitle={t(`settings.about.topics.${topic}.text`)}
    />
  ));
}

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.about.title')}>
      <BrandHero
        caption={t('settings.about.version', { version: Constants.expoConfig?.version })}
      />
      <Section title={t('settings.about.privacy')}>
        <TopicRows iconsByTopic={PRIVACY_ICONS} />
      </Section>
      <Section title={t('settings.about.credits')}>
        <SoundCredit />
        <TopicRows iconsByTopic={CREDIT_ICONS} />
      </Section>
    </Screen>
  );
}
