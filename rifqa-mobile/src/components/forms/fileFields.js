// The value of each field is a file from `filePicker`, or null.
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { DOCUMENT_MIME_TYPES, pickDocument, pickImage } from '../../services/filePicker';
import { showErrorToast } from '../../services/toast';
import { Icon } from '../display/Icon';
import { IconBadge } from '../display/IconBadge';
import { RemoteImage } from '../display/RemoteImage';
import { ListRow } from '../layout/ListRow';
import { Button } from './Button';
import { BoundField } from './BoundField';
import { IconButton } from './IconButton';

/** The icon shows through when a browser cannot decode the image, as with HEIC. */
function Thumbnail({ file }) {
  return (
    <View
      aria-hidden
      className="h-16 w-16 items-center justify-center overflow-hidden rounded-xl bg-primary-soft"
    >
      <Icon name="image-outline" tone="primary" />
      <Image source={{ uri: file.uri }} style={StyleSheet.absoluteFill} />
    </View>
  );
}

function PickButton({ pickFile, onPicked, ...buttonProps }) {
  async function openPicker() {
    const file = await pickFile().catch(showErrorToast);
    if (file) onPicked(file);
  }
  return (
    <Button isCompact variant="secondary" className="grow" onPress={openPicker} {...buttonProps} />
  );
}

function CameraButton({ onPicked }) {
  const { t } = useTranslation();
  return (
    <PickButton
      icon="camera-outline"
      label={t('files.takePhoto')}
      pickFile={() => pickImage('camera')}
      onPicked={onPicked}
    />
  );
}

function PickedFileRow({ file, leading, onRemove }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={file.name}
      leading={leading}
      action={<IconButton icon="close" label={t('files.remove')} onPress={onRemove} />}
    />
  );
}

/** `currentUrl` shows the stored image until another is picked. */
export function ImageField({ currentUrl, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <BoundField {...fieldProps}>
      {({ value, onChange }) => (
        <View className="gap-2">
          {value ? (
            <PickedFileRow
              file={value}
              leading={<Thumbnail file={value} />}
              onRemove={() => onChange(null)}
            />
          ) : null}
          {!value && currentUrl ? (
            <RemoteImage
              url={currentUrl}
              label={fieldProps.label}
              resizeMode="contain"
              className="h-24 w-24 rounded-field border border-border"
            />
          ) : null}
          <View className="flex-row flex-wrap gap-2">
            <CameraButton onPicked={onChange} />
            <PickButton
              icon="images-outline"
              label={t('files.chooseImage')}
              pickFile={() => pickImage('library')}
              onPicked={onChange}
            />
          </View>
        </View>
      )}
    </BoundField>
  );
}

export function DocumentField({ mimeTypes = DOCUMENT_MIME_TYPES, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <BoundField {...fieldProps}>
      {({ value, onChange }) =>
        value ? (
          <PickedFileRow
            file={value}
            leading={<IconBadge icon="document-text" />}
            onRemove={() => onChange(null)}
          />
        ) : (
          <View className="flex-row flex-wrap gap-2">
            <PickButton
              icon="attach"
              label={t('files.chooseFile')}
              pickFile={() => pickDocument(mimeTypes)}
              onPicked={onChange}
            />
            {mimeTypes.includes('image/*') ? <CameraButton onPicked={onChange} /> : null}
          </View>
        )
      }
    </BoundField>
  );
}
