import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { IconBadge } from '../../../components/display/IconBadge';
import { ProgressBar } from '../../../components/display/ProgressBar';
import { Button } from '../../../components/forms/Button';
import { Card } from '../../../components/layout/Card';
import { useFormatters } from '../../../services/formatters';
import { useWritePermission } from '../../../services/seasonStatus';
import { PersonPickerSheet } from '../../Participants/components/PersonPickerSheet';
import { PrizeSheet } from './PrizeSheet';

/** `budget` is `{ id, name, budgetCoins, coinsRemaining }`. Staff can pay a prize from the card. */
export function PrizeBudgetCard({ title, budget }) {
  const { t } = useTranslation();
  const { formatCoins, formatInteger } = useFormatters();
  const canPay = useWritePermission('grantCoins');
  const [isPaying, setIsPaying] = useState(false);
  const [student, setStudent] = useState(null);

  function closeSheets() {
    setIsPaying(false);
    setStudent(null);
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconBadge icon="gift" tone="coin" />
        <View className="flex-1">
          <AppText variant="strong">{title}</AppText>
          <AppText variant="caption" tone="muted">
            {t('prizes.remainingOfBudget', {
              remaining: formatInteger(budget.coinsRemaining),
              budget: formatCoins(budget.budgetCoins),
            })}
          </AppText>
        </View>
      </View>
      <ProgressBar
        label={title}
        tone="coin"
        value={budget.coinsRemaining}
        max={budget.budgetCoins}
      />
      {canPay ? (
        <Button
          isCompact
          variant="secondary"
          label={t('prizes.pay')}
          disabled={budget.coinsRemaining === 0}
          onPress={() => setIsPaying(true)}
        />
      ) : null}
      {isPaying && !student ? (
        <PersonPickerSheet
          title={t('prizes.chooseWinner')}
          onSelect={setStudent}
          onClose={closeSheets}
        />
      ) : null}
      {student ? <PrizeSheet budget={budget} student={student} onClose={closeSheets} /> : null}
    </Card>
  );
}
