import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AvatarPortrait } from '../../../components/display/AvatarPortrait';
import { Tag } from '../../../components/display/Tag';
import { Button } from '../../../components/forms/Button';
import { IconButton } from '../../../components/forms/IconButton';
import { ListRow } from '../../../components/layout/ListRow';
import { Section } from '../../../components/layout/Section';
import {
  isLockedWhenInactive,
  switchAccount,
  useAccountStore,
  usePerson,
} from '../../../services/accountStore';
import { useSignOut } from '../../Auth/auth.hooks';

function AccountRow({ account, ...rowProps }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={account.displayName}
      subtitle={`${t(`roles.${account.role}`)} · ${account.associationName}`}
      leading={<AvatarPortrait avatar={account.avatar} />}
      {...rowProps}
    />
  );
}

function InactiveAccountRow({ account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signOut = useSignOut();
  const isLocked = isLockedWhenInactive(account);

  function openAccount() {
    if (isLocked) navigation.navigate('UnlockAccount', { accountId: account.id });
    else switchAccount(account.id);
  }

  return (
    <AccountRow
      account={account}
      onPress={openAccount}
      action={
        <IconButton
          icon="log-out-outline"
          tone="danger"
          label={t('settings.signOutAccount', { name: account.displayName })}
          onPress={() => signOut(account)}
        />
      }
    >
      {isLocked ? (
        <Tag tone="muted" icon="lock-closed" label={t('settings.unlock')} />
      ) : (
        <Tag tone="info" icon="swap-horizontal" label={t('settings.switch')} />
      )}
    </AccountRow>
  );
}

/** The accounts that are signed in on this phone. Pressing another one switches to it. */
export function AccountList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const person = usePerson();
  const accounts = useAccountStore((state) => state.accounts);
  const otherAccounts = Object.values(accounts).filter((account) => account.id !== person.id);

  return (
    <Section title={t('settings.cards')}>
      <AccountRow account={person}>
        <Tag icon="checkmark" label={t('settings.inUse')} />
      </AccountRow>
      {otherAccounts.map((account) => (
        <InactiveAccountRow key={account.id} account={account} />
      ))}
      <Button
        isCompact
        variant="secondary"
        icon="person-add-outline"
        label={t('auth.addCard')}
        onPress={() => navigation.navigate('AddCard')}
      />
    </Section>
  );
}
