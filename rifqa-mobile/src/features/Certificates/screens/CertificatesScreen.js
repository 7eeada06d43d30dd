import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { IconButton } from '../../../components/forms/IconButton';
import { ListRow } from '../../../components/layout/ListRow';
import { ListScreen } from '../../../components/layout/ListScreen';
import { useFormatters } from '../../../services/formatters';
import { useIsSeasonWritable } from '../../../services/seasonStatus';
import { useCertificateBatches } from '../certificates.hooks';
import { CertificateArtwork } from '../components/CertificateArtwork';

function BatchRow({ batch, onPress }) {
  const { t } = useTranslation();
  const { formatDay, getDay } = useFormatters();
  const countText = t('certificates.count', { count: batch.certificateCount });
  return (
    <ListRow
      title={batch.title}
      subtitle={`${countText} · ${formatDay(getDay(batch.publishedAt), 'd MMM')}`}
      leading={
        <View className="w-20">
          <CertificateArtwork template={batch.template} />
        </View>
      }
      onPress={onPress}
    />
  );
}

export function CertificatesScreen({ navigation }) {
  const { t } = useTranslation();
  const batchesQuery = useCertificateBatches();
  const canIssue = useIsSeasonWritable();
  const addAction = {
    icon: 'add',
    label: t('certificates.add'),
    onPress: () => navigation.navigate('CertificateForm'),
  };

  return (
    <ListScreen
      title={t('certificates.title')}
      actions={canIssue ? <IconButton isPrimary {...addAction} /> : null}
      query={batchesQuery}
      empty={
        <StateMessage
          icon="ribbon-outline"
          title={t('certificates.emptyTitle')}
          message={t('certificates.emptyMessage')}
          action={canIssue ? addAction : null}
        />
      }
      renderItem={(batch) => (
        <BatchRow
          batch={batch}
          onPress={() => navigation.navigate('CertificateBatch', { batchId: batch.id })}
        />
      )}
    />
  );
}
