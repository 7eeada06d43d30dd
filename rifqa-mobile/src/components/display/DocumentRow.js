import { useTranslation } from 'react-i18next';
import { useDocumentDownload } from '../../services/documentDownload';
import { ListRow } from '../layout/ListRow';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';

/** The stored document of `record` (`{ docUrl, docName, docType }`). Pressing it opens the file. */
export function DocumentRow({ record, action }) {
  const { t } = useTranslation();
  const download = useDocumentDownload({
    url: record.docUrl,
    fileName: record.docName,
    mimeType: record.docType,
  });
  return (
    <ListRow
      title={t(download.isPending ? 'common.loading' : 'files.openDocument')}
      subtitle={record.docName}
      leading={<IconBadge icon="document-text" />}
      trailing={action ? null : <Icon name="download-outline" tone="primary" />}
      action={action}
      onPress={() => !download.isPending && download.mutate()}
    />
  );
}
