import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/display/AppText';
import { IconBadge } from '../../../components/display/IconBadge';
import { ListRow } from '../../../components/layout/ListRow';
import { Section } from '../../../components/layout/Section';
import { formatItemCount, useInboxSections } from '../../Inbox/inbox.hooks';

const KINDS = {
  compliance: { icon: 'alert-circle', tone: 'danger', screenName: 'Compliance' },
  expenses: { icon: 'receipt', tone: 'coin', screenName: 'Expenses' },
  phones: { icon: 'phone-portrait', tone: 'info', screenName: 'Inbox' },
  excuses: { icon: 'hand-left', tone: 'info', screenName: 'Inbox' },
  orders: { icon: 'bag-handle', tone: 'primary', screenName: 'Inbox' },
};

export function WaitingList({ overview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rows = [
    { kind: 'compliance', count: overview.overdueComplianceCount },
    { kind: 'expenses', count: overview.submittedExpenseCount },
    ...useInboxSections().map((section) => ({
      kind: section.kind,
      count: formatItemCount([section]),
    })),
  ].filter((row) => row.count);
  if (rows.length === 0) return null;

  return (
    <Section title={t('overview.waitingTitle')}>
      {rows.map(({ kind, count }) => (
        <ListRow
          key={kind}
          title={t(`overview.waiting.${kind}`)}
          leading={<IconBadge icon={KINDS[kind].icon} tone={KINDS[kind].tone} size={38} />}
          trailing={
            <AppText variant="heading" tone={KINDS[kind].tone}>
              {count}
            </AppText>
          }
          onPress={() => navigation.navigate(KINDS[kind].screenName)}
        />
      ))}
    </Section>
  );
}
