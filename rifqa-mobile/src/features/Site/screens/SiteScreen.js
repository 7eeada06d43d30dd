import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { FactList } from '../../../components/display/FactList';
import { IconBadge } from '../../../components/display/IconBadge';
import { MarkdownView } from '../../../components/display/MarkdownView';
import { RemoteImage } from '../../../components/display/RemoteImage';
import { QueryView } from '../../../components/feedback/QueryView';
import { Button } from '../../../components/forms/Button';
import { Card } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { Screen } from '../../../components/layout/Screen';
import { Section } from '../../../components/layout/Section';
import { usePermission } from '../../../services/accountStore';
import { isolateLtr } from '../../../services/formatters';
import { showToast } from '../../../services/toast';
import { CONTACT_FIELDS } from '../contactFields';
import { useAssociation } from '../site.hooks';

function PublicPageCard({ association }) {
  const { t } = useTranslation();
  const { siteUrl } = association;

  async function copyLink() {
    if (await setStringAsync(siteUrl)) showToast(t('site.linkCopied'));
  }

  return (
    <Card className="gap-2">
      <RemoteImage
        url={association.logoUrl}
        label={t('site.logo')}
        fallbackIcon="business-outline"
        resizeMode="contain"
        className="mt-2 h-24 w-24 self-center rounded-dialog border border-border"
      />
      <AppText variant="heading" align="center">
        {association.name}
      </AppText>
      <AppText selectable variant="caption" tone="muted" align="center">
        {isolateLtr(siteUrl)}
      </AppText>
      <View className="mt-2 flex-row flex-wrap gap-2">
        <Button
          isCompact
          className="grow"
          variant="secondary"
          icon="open-outline"
          label={t('site.open')}
          onPress={() => Linking.openURL(siteUrl)}
        />
        <Button
          isCompact
          className="grow"
          variant="secondary"
          icon="copy-outline"
          label={t('site.copyLink')}
          onPress={copyLink}
        />
      </View>
    </Card>
  );
}

function SiteDetails({ association }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canPublishDocuments = usePermission('manageGovernance');
  const contactFacts = CONTACT_FIELDS.filter(({ name }) => association[name]).map(
    ({ name, kind }) => ({
      label: t(`site.${name}`),
      value: kind === 'text' ? association[name] : isolateLtr(association[name]),
    }),
  );

  return (
    <>
      <PublicPageCard association={association} />
      {canPublishDocuments ? (
        <ListRow
          title={t('site.documents')}
          subtitle={t('site.documentsHint')}
          leading={<IconBadge icon="library" />}
          onPress={() => navigation.navigate('Governance')}
        />
      ) : null}
      <Section title={t('site.profileMd')}>
        <Card>
          {association.profileMd ? (
            <MarkdownView markdown={association.profileMd} />
          ) : (
            <AppText tone="muted">{t('site.emptyProfile')}</AppText>
          )}
        </Card>
      </Section>
      {contactFacts.length > 0 ? (
        <Section title={t('site.contact')}>
          <FactList facts={contactFacts} />
        </Section>
      ) : null}
    </>
  );
}

export function SiteScreen({ navigation }) {
  const { t } = useTranslation();
  const associationQuery = useAssociation();
  return (
    <Screen
      title={t('site.title')}
      footer={
        <Button
          icon="create-outline"
          label={t('site.edit')}
          onPress={() => navigation.navigate('SiteForm')}
        />
      }
    >
      <QueryView query={associationQuery}>
        {(association) => <SiteDetails association={association} />}
      </QueryView>
    </Screen>
  );
}
