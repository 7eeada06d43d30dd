import { useNavigation } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { SHARED_POST_TYPES, sharedPostSchema } from 'rifqa-core/News';
import { Banner } from '../../../components/feedback/Banner';
import { DeleteButton } from '../../../components/forms/DeleteButton';
import { ChoiceField, TextField } from '../../../components/forms/fields';
import { FormScreen } from '../../../components/forms/FormScreen';
import { MarkdownField } from '../../../components/forms/MarkdownField';
import { useSchemaForm } from '../../../components/forms/schemaForm';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import { LinkedStudentField } from '../components/LinkedStudentField';
import { usePost, useSavePost, useWithdrawPost } from '../news.hooks';

function PostForm({ post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const savePost = useSavePost(post?.id);
  const withdrawPost = useWithdrawPost(post?.id);
  const { type = 'news', title = '', bodyMd = '', personId = null } = post ?? {};
  const form = useSchemaForm({
    schema: sharedPostSchema,
    defaultValues: { type, title, bodyMd, personId },
    async onSubmit(body) {
      await savePost.mutateAsync(body);
      navigation.goBack();
    },
  });
  const isOpenToGuests = useStore(
    form.store,
    ({ values }) => values.type === 'news' && !values.personId,
  );
  const typeOptions = SHARED_POST_TYPES.map((value) => ({
    value,
    label: t(`news.types.${value}`),
  }));

  return (
    <FormScreen
      form={form}
      title={t(post ? 'news.edit' : 'news.add')}
      submitLabel={t(post ? 'common.save' : 'news.publish')}
    >
      <ChoiceField form={form} name="type" label={t('news.type')} options={typeOptions} />
      <TextField form={form} name="title" label={t('news.postTitle')} />
      <MarkdownField form={form} name="bodyMd" label={t('news.body')} />
      <LinkedStudentField form={form} post={post} />
      <Banner
        icon={isOpenToGuests ? 'eye' : 'lock-closed'}
        message={t(isOpenToGuests ? 'news.audience.everyone' : 'news.audience.members')}
      />
      {post ? (
        <DeleteButton
          label={t('news.withdraw')}
          title={t('news.withdrawTitle')}
          message={t('news.withdrawMessage')}
          confirmLabel={t('news.confirmWithdraw')}
          mutation={withdrawPost}
        />
      ) : null}
    </FormScreen>
  );
}

export function PostFormScreen({ route }) {
  const { t } = useTranslation();
  const postId = route.params?.postId;
  const postQuery = usePost(postId);
  return (
    <RecordLoader title={t('news.edit')} query={postQuery} id={postId}>
      {(post) => <PostForm post={post} />}
    </RecordLoader>
  );
}
