import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../../components/display/Tag';
import { Banner } from '../../../components/feedback/Banner';
import { QueryView } from '../../../components/feedback/QueryView';
import { SegmentedTabs } from '../../../components/forms/SegmentedTabs';
import { Section } from '../../../components/layout/Section';
import { isolateLtr } from '../../../services/formatters';
import { useDeliveryChannels } from '../../Auth/auth.hooks';
import { PersonRow } from '../../Participants/components/PersonRow';
import { useDeliveryProgress } from '../cardDistribution.hooks';
import { DeliveryProgress } from './DeliveryProgress';

function ChannelDelivery({ audience, channel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progressQuery = useDeliveryProgress(audience, channel);
  return (
    <QueryView query={progressQuery}>
      {({ counts, failures }) => (
        <>
          <DeliveryProgress audience={audience} channel={channel} counts={counts} />
          {failures.map((person) => (
            <PersonRow
              key={person.id}
              person={person}
              subtitle={isolateLtr(person.address)}
              onPress={() => navigation.navigate('Participant', { personId: person.id })}
            >
              <Tag tone="danger" label={t(`cardDistribution.statuses.${person.status}`)} />
            </PersonRow>
          ))}
        </>
      )}
    </QueryView>
  );
}

export function DeliverySection({ audience }) {
  const { t } = useTranslation();
  const channels = useDeliveryChannels();
  const [chosenChannel, setChosenChannel] = useState(null);
  const channelOptions = channels.map((value) => ({
    value,
    label: t(`cardDistribution.${value}.title`),
  }));
  const channel = chosenChannel ?? channels[0];

  return (
    <Section title={t('cardDistribution.delivery')}>
      {channelOptions.length > 1 ? (
        <SegmentedTabs options={channelOptions} value={channel} onChange={setChosenChannel} />
      ) : null}
      {channel ? (
        <ChannelDelivery audience={audience} channel={channel} />
      ) : (
        <Banner message={t('refusals.DELIVERY_CHANNEL_OFF')} />
      )}
    </Section>
  );
}
