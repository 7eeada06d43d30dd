import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { AvatarPortrait } from '../../../components/display/AvatarPortrait';
import { MarkdownView } from '../../../components/display/MarkdownView';
import { ScriptBlock, ScriptText } from '../../../components/display/ScriptBlock';
import { Tag } from '../../../components/display/Tag';
import { IconButton } from '../../../components/forms/IconButton';
import { Card } from '../../../components/layout/Card';
import { useFormatters } from '../../../services/formatters';
import { CertificateActions } from '../../Certificates/components/CertificateActions';
import { CertificatePreview } from '../../Certificates/components/CertificatePreview';
import { HonourBanner } from './HonourBanner';

function PostTitle({ post }) {
  return (
    <ScriptBlock text={post.title}>
      <ScriptText role="heading" variant="heading">
        {post.title}
      </ScriptText>
    </ScriptBlock>
  );
}

function NewsContent({ post }) {
  return (
    <>
      <PostTitle post={post} />
      {post.bodyMd ? <MarkdownView markdown={post.bodyMd} /> : null}
      {post.personId ? (
        <View className="flex-row items-center gap-2 pt-1">
          <AvatarPortrait avatar={post.personAvatar} size={32} />
          <AppText variant="label" className="flex-1">
            {post.personName}
          </AppText>
        </View>
      ) : null}
    </>
  );
}

function HonourContent({ post }) {
  return (
    <>
      <HonourBanner post={post} />
      {post.bodyMd ? <MarkdownView markdown={post.bodyMd} /> : null}
    </>
  );
}

function CertificateContent({ post }) {
  const certificate = { ...post, ...post.design };
  return (
    <>
      <PostTitle post={post} />
      <CertificatePreview certificate={certificate} />
      <CertificateActions certificates={[certificate]} />
    </>
  );
}

const POST_STYLES = {
  news: { icon: 'megaphone', tone: 'primary', Content: NewsContent },
  honour: { icon: 'trophy', tone: 'coin', Content: HonourContent },
  certificate: { icon: 'ribbon', tone: 'success', Content: CertificateContent },
};

/** `onEdit` adds an edit button. */
export function FeedEntryCard({ post, onEdit }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { icon, tone, Content } = POST_STYLES[post.type];
  return (
    <Card role="article" className="gap-2.5">
      <View className="flex-row items-center gap-2">
        <Tag icon={icon} tone={tone} label={t(`news.types.${post.type}`)} />
        <AppText variant="caption" tone="muted" className="flex-1">
          {formatDateTime(post.publishedAt)}
        </AppText>
        {onEdit ? (
          <IconButton
            icon="create-outline"
            label={t('news.editNamed', { title: post.title })}
            onPress={onEdit}
          />
        ) : null}
      </View>
      <Content post={post} />
    </Card>
  );
}
