import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../../components/display/IconBadge';
import { Button } from '../../../components/forms/Button';
import { Card } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { Screen } from '../../../components/layout/Screen';
import { Section } from '../../../components/layout/Section';
import { usePerson } from '../../../services/accountStore';
import { AlertSettings } from '../../Alerts/components/AlertSettings';
import { useSignOut } from '../../Auth/auth.hooks';
import { AccountList } from '../components/AccountList';
import { PreferenceChoice } from '../components/PreferenceChoice';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const person = usePerson();
  const signOut = useSignOut();

  return (
    <Screen title={t('settings.title')}>
      <AccountList />
      <Section title={t('settings.display')}>
        <Card className="gap-4">
          <PreferenceChoice name="language" values={['system', 'ar', 'en']} />
          <PreferenceChoice name="theme" values={['system', 'light', 'dark']} />
        </Card>
      </Section>
      <AlertSettings />
      <Section title={t('settings.general')}>
        {person.role === 'admin' ? (
          <ListRow
            title={t('auth.password.change')}
            leading={<IconBadge icon="key" tone="coin" />}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        ) : null}
        <ListRow
          title={t('settings.about.title')}
          leading={<IconBadge icon="information-circle" tone="info" />}
          onPress={() => navigation.navigate('About')}
        />
      </Section>
      <Button
        variant="danger"
        icon="log-out-outline"
        label={t('auth.signOut')}
        onPress={() => signOut(person)}
      />
    </Screen>
  );
}
