import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseInvoiceQr } from 'rifqa-core/Committees';
import { AppText } from '../../../components/display/AppText';
import { IconBadge } from '../../../components/display/IconBadge';
import { Banner } from '../../../components/feedback/Banner';
import { IconButton } from '../../../components/forms/IconButton';
import { ListRow } from '../../../components/layout/ListRow';
import { Sheet } from '../../../components/layout/Sheet';
import { QrScanner } from '../../../components/scanner/QrScanner';
import { useFormatters } from '../../../services/formatters';
import { playHaptic } from '../../../services/haptics';
import { showToast } from '../../../services/toast';
import { useInvoiceCheck } from '../committees.hooks';

/** Holds the text of the invoice's QR in field `invoiceQr`, and fills the form from it. */
export function InvoiceQrField({ form }) {
  const { t } = useTranslation();
  const { formatRiyals } = useFormatters();
  const [isScanning, setIsScanning] = useState(false);
  const invoiceCheck = useInvoiceCheck();
  const invoiceQr = useStore(form.store, (state) => state.values.invoiceQr);
  const invoice = parseInvoiceQr(invoiceQr);

  function fillFromQr(qrText) {
    const scannedInvoice = parseInvoiceQr(qrText);
    playHaptic(scannedInvoice ? 'success' : 'error');
    if (!scannedInvoice) {
      showToast(t('fieldErrors.notInvoiceQr'), 'danger');
      return;
    }
    setIsScanning(false);
    form.setFieldValue('invoiceQr', qrText);
    form.setFieldValue('amount', scannedInvoice.total);
    form.setFieldValue('description', (description) => description || scannedInvoice.seller);
    invoiceCheck.mutate(qrText);
  }

  function clearInvoice() {
    invoiceCheck.reset();
    form.setFieldValue('invoiceQr', '');
    form.setFieldValue('amount', (amount) => (amount === invoice.total ? '' : amount));
    form.setFieldValue('description', (description) =>
      description === invoice.seller ? '' : description,
    );
  }

  return (
    <>
      {invoice ? (
        <ListRow
          title={invoice.seller}
          subtitle={t('expenses.qr.totals', {
            total: formatRiyals(invoice.total),
            vat: formatRiyals(invoice.vat),
          })}
          leading={<IconBadge icon="receipt" />}
          action={<IconButton icon="close" label={t('expenses.qr.clear')} onPress={clearInvoice} />}
        />
      ) : (
        <ListRow
          title={t('expenses.qr.scan')}
          subtitle={t('expenses.qr.hint')}
          leading={<IconBadge icon="qr-code" />}
          onPress={() => setIsScanning(true)}
        />
      )}
      {invoiceCheck.data?.isClaimed ? (
        <Banner
          tone="danger"
          icon="warning"
          title={t('refusals.INVOICE_ALREADY_CLAIMED')}
          message={t('expenses.qr.claimedHint')}
        />
      ) : null}
      {isScanning ? (
        <Sheet title={t('expenses.qr.scan')} onClose={() => setIsScanning(false)}>
          <QrScanner onScan={fillFromQr} deniedMessage={t('expenses.qr.denied')} />
          <AppText tone="muted" align="center">
            {t('expenses.qr.position')}
          </AppText>
        </Sheet>
      ) : null}
    </>
  );
}
