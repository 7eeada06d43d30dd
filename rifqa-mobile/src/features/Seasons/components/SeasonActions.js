import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { confirmAction } from '../../../components/feedback/ConfirmDialog';
import { Button } from '../../../components/forms/Button';
import { DeleteButton } from '../../../components/forms/DeleteButton';
import { setViewedSeason, usePerson } from '../../../services/accountStore';
import { useOverview } from '../../Overview/overview.hooks';
import { useDeleteSeason, useSeasons, useSeasonTransition } from '../seasons.hooks';
import { CarryOverSheet } from './CarryOverSheet';

const TRANSITION_STYLES = {
  activate: { icon: 'play', tone: 'primary' },
  close: { icon: 'lock-closed', tone: 'danger' },
};

export function TransitionButton({ season, transition }) {
  const { t } = useTranslation();
  const mutation = useSeasonTransition(season.id, transition);
  const { icon, tone } = TRANSITION_STYLES[transition];
  const label = t(`seasons.${transition}.label`);

  async function confirmTransition() {
    const title = t(`seasons.${transition}.title`, { name: season.name });
    const message = t(`seasons.${transition}.message`);
    if (await confirmAction({ title, message, confirmLabel: label, icon, tone })) mutation.mutate();
  }

  return (
    <Button
      variant={tone}
      icon={icon}
      label={label}
      isBusy={mutation.isPending}
      onPress={confirmTransition}
    />
  );
}

export function DraftActions({ season }) {
  const { t } = useTranslation();
  const deleteSeason = useDeleteSeason(season.id);
  const isAnotherActive = usePerson().seasonStatus === 'active';
  return (
    <>
      {isAnotherActive ? (
        <Banner message={t('seasons.draftNotice')} />
      ) : (
        <TransitionButton season={season} transition="activate" />
      )}
      <DeleteButton
        label={t('seasons.deleteDraft')}
        title={t('seasons.deleteTitle', { name: season.name })}
        mutation={deleteSeason}
      />
    </>
  );
}

export function ClosedNotice({ season }) {
  const { t } = useTranslation();
  const isCurrent = usePerson().seasonId === season.id;
  return (
    <Banner tone="muted" icon="lock-closed" message={t('seasons.closedNotice')}>
      {isCurrent ? null : (
        <Button
          isCompact
          icon="eye"
          label={t('seasons.browse')}
          onPress={() => setViewedSeason({ id: season.id, name: season.name })}
        />
      )}
    </Banner>
  );
}

export function CarryOverButton() {
  const { t } = useTranslation();
  const seasons = useSeasons().data?.items ?? [];
  const [isOpen, setIsOpen] = useState(false);
  const closedSeasons = seasons.filter((season) => season.status === 'closed');
  if (closedSeasons.length === 0) return null;
  return (
    <>
      <Button
        variant="secondary"
        icon="copy-outline"
        label={t('seasons.carryOver.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <CarryOverSheet closedSeasons={closedSeasons} onClose={() => setIsOpen(false)} />
      ) : null}
    </>
  );
}

/** An expense that is undecided when its season closes never reaches the ledger. */
export function UndecidedExpensesNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const expenseCount = useOverview().data?.submittedExpenseCount;
  if (!expenseCount) return null;
  return (
    <Banner tone="coin" icon="receipt" message={t('seasons.undecidedExpenses')}>
      <Button
        isCompact
        label={t('overview.waiting.expenses')}
        onPress={() => navigation.navigate('Expenses')}
      />
    </Banner>
  );
}
