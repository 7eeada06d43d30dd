import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { Tag } from '../../../components/display/Tag';
import { QueryView } from '../../../components/feedback/QueryView';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { Screen } from '../../../components/layout/Screen';
import { usePerson } from '../../../services/accountStore';
import { useIsOnline } from '../../../services/connectivity';
import { useRaisedBrightness } from '../brightness';
import { useQrToken } from '../card.hooks';
import { ParticipantCard } from '../components/ParticipantCard';

const STATUS_TAGS = {
  live: { tone: 'success', icon: 'shield-checkmark' },
  saved: { tone: 'coin', icon: 'save' },
  closed: { tone: 'muted', icon: 'lock-closed' },
};

function getCardStatus(person, isRefreshing) {
  if (person.seasonStatus === 'closed') return 'closed';
  return isRefreshing ? 'live' : 'saved';
}

function CardView({ person, token, status }) {
  const { t } = useTranslation();
  useRaisedBrightness();
  return (
    <>
      <ParticipantCard person={person} token={token} />
      <View>
        <AppText variant="label" align="center">
          {person.associationName}
        </AppText>
        <AppText variant="caption" tone="muted" align="center">
          {t(`card.hints.${status}`)}
        </AppText>
      </View>
    </>
  );
}

export function MyCardScreen() {
  const { t } = useTranslation();
  const person = usePerson();
  const tokenQuery = useQrToken();
  const status = getCardStatus(person, useIsOnline() && !tokenQuery.isError);

  if (person.seasonId === null) {
    return (
      <Screen title={t('card.title')}>
        <StateMessage
          icon="qr-code-outline"
          title={t('card.noSeasonTitle')}
          message={t('card.noSeasonMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('card.title')}
      actions={<Tag label={t(`card.statuses.${status}`)} {...STATUS_TAGS[status]} />}
    >
      <QueryView query={tokenQuery}>
        {({ token }) => <CardView person={person} token={token} status={status} />}
      </QueryView>
    </Screen>
  );
}
