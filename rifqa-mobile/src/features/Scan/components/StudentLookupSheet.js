import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isCardNumber } from 'rifqa-core';
import { readCardNumber } from 'rifqa-core/Card';
import { scanRefusals } from 'rifqa-core/Scan';
import { Button } from '../../../components/forms/Button';
import { Sheet } from '../../../components/layout/Sheet';
import { QrScanner } from '../../../components/scanner/QrScanner';
import { playHaptic } from '../../../services/haptics';
import { showErrorToast } from '../../../services/toast';
import { useCardLookup } from '../scan.hooks';
import { CardCodeForm } from './CardCodeForm';
import { StudentSearch } from './StudentSearch';

/** Identifies a student by QR, card number, card code or name. The server checks every card. */
export function StudentLookupSheet({ title, onIdentified, onClose }) {
  const { t } = useTranslation();
  const cardLookup = useCardLookup();
  const [isSearching, setIsSearching] = useState(false);

  async function lookUpCard(card) {
    const result = await cardLookup.mutateAsync(card).catch(showErrorToast);
    playHaptic(result ? 'success' : 'error');
    if (result) onIdentified({ person: result.person, isLive: result.live });
    return Boolean(result);
  }

  function handleScan(qrText) {
    if (!readCardNumber(qrText)) showErrorToast(scanRefusals.QR_NOT_RECOGNISED);
    else lookUpCard(isCardNumber(qrText) ? { cardCode: qrText } : { token: qrText });
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {isSearching ? (
        <StudentSearch
          onSelect={(student) =>
            onIdentified({ person: { ...student, role: 'student' }, isLive: false })
          }
        />
      ) : (
        <>
          <QrScanner onScan={handleScan} isPaused={cardLookup.isPending} />
          <CardCodeForm onSubmit={lookUpCard} />
        </>
      )}
      <Button
        variant="secondary"
        icon={isSearching ? 'scan' : 'search'}
        label={t(isSearching ? 'scan.scanInstead' : 'scan.findByName')}
        onPress={() => setIsSearching(!isSearching)}
      />
    </Sheet>
  );
}
