import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasPermission } from 'rifqa-core';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { FilterPills } from '../../../components/forms/FilterPills';
import { IconButton } from '../../../components/forms/IconButton';
import { ListScreen } from '../../../components/layout/ListScreen';
import { usePerson } from '../../../services/accountStore';
import { useWritePermission } from '../../../services/seasonStatus';
import { FeedEntryCard } from '../components/FeedEntryCard';
import { usePosts } from '../news.hooks';

const FILTERS = {
  all: { permission: 'signedIn', icon: 'newspaper-outline' },
  honour: { permission: 'member', icon: 'trophy-outline', type: 'honour' },
  certificate: { permission: 'student', icon: 'ribbon-outline', type: 'certificate' },
};

export function NewsScreen({ navigation }) {
  const { t } = useTranslation();
  const person = usePerson();
  const [filterName, setFilterName] = useState('all');
  const postsQuery = usePosts(FILTERS[filterName].type);
  const canPublish = useWritePermission('publishNews');
  const filterOptions = Object.keys(FILTERS)
    .filter((name) => hasPermission(person, FILTERS[name].permission))
    .map((name) => ({ value: name, label: t(`news.filters.${name}`) }));
  const openForm = (params) => navigation.navigate('PostForm', params);
  const addAction = canPublish ? { icon: 'add', label: t('news.add'), onPress: openForm } : null;

  return (
    <ListScreen
      title={t(hasPermission(person, 'member') ? 'news.title' : 'news.tabTitle')}
      actions={addAction ? <IconButton isPrimary {...addAction} /> : null}
      query={postsQuery}
      empty={
        <StateMessage
          icon={FILTERS[filterName].icon}
          title={t(`news.empty.${filterName}.title`)}
          message={t(`news.empty.${filterName}.message`)}
          action={addAction}
        />
      }
      renderItem={(post) => (
        <FeedEntryCard
          post={post}
          onEdit={canPublish ? () => openForm({ postId: post.id }) : null}
        />
      )}
    >
      {filterOptions.length > 1 ? (
        <FilterPills
          label={t('news.type')}
          options={filterOptions}
          value={filterName}
          onChange={setFilterName}
        />
      ) : null}
    </ListScreen>
  );
}
