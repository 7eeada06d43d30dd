import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { Button } from '../../../components/forms/Button';
import { usePermission } from '../../../services/accountStore';

export function NoSeasonBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManageSeasons = usePermission('manageSeasons');
  return (
    <Banner title={t('refusals.NO_ACTIVE_SEASON')} message={t('participants.season.needed')}>
      {canManageSeasons ? (
        <Button
          isCompact
          label={t('participants.season.setUp')}
          onPress={() => navigation.navigate('Seasons')}
        />
      ) : null}
    </Banner>
  );
}
