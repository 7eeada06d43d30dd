import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/forms/Button';
import { SegmentedTabs } from '../../../components/forms/SegmentedTabs';
import { Screen } from '../../../components/layout/Screen';
import { usePreferences } from '../../../services/preferences';
import { useSignInAttempt } from '../auth.hooks';
import { BrandHero } from '../components/BrandHero';
import { CardSignInForm } from '../components/CardSignInForm';
import { StaffSignInForm } from '../components/StaffSignInForm';

function LanguageSwitch() {
  const { t, i18n } = useTranslation();
  return (
    <Button
      isCompact
      variant="secondary"
      icon="globe-outline"
      label={t('auth.otherLanguage')}
      onPress={() => usePreferences.setState({ language: i18n.language === 'ar' ? 'en' : 'ar' })}
    />
  );
}

export function SignInScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState('card');
  const attempt = useSignInAttempt();
  const tabOptions = [
    { value: 'card', label: t('auth.cardCode') },
    { value: 'staff', label: t('auth.staff') },
  ];

  function selectTab(nextTab) {
    attempt.clearError();
    setTab(nextTab);
  }

  return (
    <Screen title={t('auth.welcome')} actions={<LanguageSwitch />}>
      <BrandHero caption={t('auth.tagline')} />

      <SegmentedTabs options={tabOptions} value={tab} onChange={selectTab} />
      {tab === 'card' ? (
        <CardSignInForm attempt={attempt} />
      ) : (
        <StaffSignInForm attempt={attempt} />
      )}
    </Screen>
  );
}
