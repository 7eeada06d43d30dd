import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/display/AppText';
import { FactList } from '../../../components/display/FactList';
import { RemoteImage } from '../../../components/display/RemoteImage';
import { Button } from '../../../components/forms/Button';
import { Card } from '../../../components/layout/Card';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import { Screen } from '../../../components/layout/Screen';
import { Section } from '../../../components/layout/Section';
import { useDocumentDownload } from '../../../services/documentDownload';
import { isolateLtr, useFormatters } from '../../../services/formatters';
import { useIsSeasonWritable } from '../../../services/seasonStatus';
import { useExpense } from '../committees.hooks';
import { ExpenseActions } from '../components/ExpenseActions';
import { ExpenseTags } from '../components/ExpenseTags';

function InvoiceSection({ expense }) {
  const { t } = useTranslation();
  const { formatRiyals } = useFormatters();
  const { scannedInvoice, invoicePhotoUrl } = expense;
  const download = useDocumentDownload({
    url: invoicePhotoUrl,
    fileName: 'invoice.jpg',
    mimeType: 'image/jpeg',
  });

  return (
    <Section
      title={t('expenses.invoice')}
      action={
        <Button
          isCompact
          variant="plain"
          icon="expand-outline"
          label={t('expenses.openPhoto')}
          isBusy={download.isPending}
          onPress={download.mutate}
        />
      }
    >
      <RemoteImage
        url={invoicePhotoUrl}
        label={t('expenses.invoicePhoto')}
        fallbackIcon="receipt-outline"
        resizeMode="contain"
        className="h-[420px] rounded-card border border-border"
      />
      {scannedInvoice ? (
        <FactList
          facts={[
            { label: t('expenses.qr.seller'), value: scannedInvoice.seller },
            { label: t('expenses.qr.vatNumber'), value: scannedInvoice.vatNumber },
            {
              label: t('expenses.qr.issuedAt'),
              value: isolateLtr(scannedInvoice.issuedAt.split('T')[0]),
            },
            { label: t('expenses.qr.total'), value: formatRiyals(scannedInvoice.total) },
            { label: t('expenses.qr.vat'), value: formatRiyals(scannedInvoice.vat) },
          ]}
        />
      ) : (
        <AppText variant="caption" tone="muted">
          {t('expenses.qr.notScanned')}
        </AppText>
      )}
    </Section>
  );
}

function ExpenseDetails({ expense }) {
  const { t } = useTranslation();
  const { formatRiyals, formatDateTime } = useFormatters();
  const isOpen = useIsSeasonWritable() && expense.status === 'submitted';

  return (
    <Screen
      title={t('expenses.expense')}
      subtitle={expense.committeeName}
      footer={isOpen ? <ExpenseActions expense={expense} /> : null}
    >
      <Card className="gap-2">
        <ExpenseTags expense={expense} />
        <AppText variant="title">{formatRiyals(expense.amount)}</AppText>
        <AppText>{expense.description}</AppText>
      </Card>
      <FactList
        facts={[
          { label: t('expenses.submittedBy'), value: expense.byName },
          { label: t('finance.date'), value: formatDateTime(expense.at) },
          { label: t('expenses.decidedBy'), value: expense.decidedByName },
          { label: t('expenses.reason'), value: expense.decisionNote },
        ]}
      />
      <InvoiceSection expense={expense} />
    </Screen>
  );
}

export function ExpenseScreen({ route }) {
  const { t } = useTranslation();
  const { expenseId } = route.params;
  const expenseQuery = useExpense(expenseId);
  return (
    <RecordLoader title={t('expenses.expense')} query={expenseQuery} id={expenseId}>
      {(expense) => <ExpenseDetails expense={expense} />}
    </RecordLoader>
  );
}
