import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { CodeText } from '../../../components/display/CodeText';
import { Banner } from '../../../components/feedback/Banner';
import { confirmAction } from '../../../components/feedback/ConfirmDialog';
import { Button } from '../../../components/forms/Button';
import { Card } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { PersonDeliveryActions } from '../../CardDistribution/components/PersonDeliveryActions';
import { useReissueCard, useRevealCard } from '../participants.hooks';
import { CardCodeBox } from './CardCodeBox';
import { RevokeButton } from './RevokeButton';

function ReissueButton({ person, onReissued }) {
  const { t } = useTranslation();
  const reissueCard = useReissueCard(person.id);

  async function confirmReissue() {
    const isConfirmed = await confirmAction({
      icon: 'refresh',
      title: t('participants.card.reissueTitle', { name: person.displayName }),
      message: t('participants.card.reissueMessage'),
      confirmLabel: t('participants.card.reissue'),
    });
    if (isConfirmed) reissueCard.mutate(undefined, { onSuccess: onReissued });
  }

  return (
    <Button
      isCompact
      variant="secondary"
      className="grow"
      icon="refresh"
      label={t('participants.card.reissue')}
      isBusy={reissueCard.isPending}
      onPress={confirmReissue}
    />
  );
}

/** The code is fetched on a tap, and dropped when the screen loses focus. */
export function CardSection({ person }) {
  const { t } = useTranslation();
  const revealCard = useRevealCard(person.id);
  const [cardCode, setCardCode] = useState(null);
  const showCode = (card) => setCardCode(card.cardCode);
  const isActive = person.cardStatus === 'active';
  useFocusEffect(useCallback(() => () => setCardCode(null), []));

  function toggleCode() {
    if (cardCode) setCardCode(null);
    else revealCard.mutate(undefined, { onSuccess: showCode });
  }

  return (
    <Section title={t('participants.card.title')}>
      {isActive ? (
        <Card className="gap-3">
          <View className="flex-row flex-wrap items-center justify-between">
            <AppText tone="muted">{t('participants.card.number')}</AppText>
            <CodeText code={person.cardNumber} />
          </View>
          {cardCode ? <CardCodeBox cardCode={cardCode} /> : null}
          <Button
            icon={cardCode ? 'eye-off-outline' : 'eye-outline'}
            label={t(cardCode ? 'participants.card.hideCode' : 'participants.card.showCode')}
            isBusy={revealCard.isPending}
            onPress={toggleCode}
          />
          <PersonDeliveryActions person={person} />
        </Card>
      ) : (
        <Banner tone="coin" icon="ban" message={t('participants.card.revokedMessage')} />
      )}
      <View className="flex-row flex-wrap gap-2">
        <ReissueButton person={person} onReissued={showCode} />
        {isActive ? <RevokeButton person={person} /> : null}
      </View>
    </Section>
  );
}
