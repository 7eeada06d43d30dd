// The value of each field is a file from `filePicker`, or null.
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { pickDocument, pickImage } from '../../services/filePicker';
import { showErrorToast } from '../../services/toast';
import { IconBadge } from '../display/IconBadge';
import { RemoteImage } from '../display/RemoteImage';
import { ListRow } from '../layout/ListRow';
import { Button } from './Button';
import { FormField } from './FormField';
import { IconButton } from './IconButton';

const THUMBNAIL_STYLE = { width: 64, height: 64, borderRadius: 12 };

function PickButton({ pickFile, onPicked, ...buttonProps }) {
  async function openPicker() {
    const file = await pickFile().catch(showErrorToast);
    if (file) onPicked(file);
  }
  return (
    <Button isCompact variant="secondary" className="grow" onPress={openPicker} {...buttonProps} />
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
    <FormField {...fieldProps}>
      {({ value, onChange }) => (
        <View className="gap-2">
          {value ? (
            <PickedFileRow
              file={value}
              leading={
                <Image
                  accessibilityLabel={value.name}
                  source={{ uri: value.uri }}
                  style={THUMBNAIL_STYLE}
                />
              }
              onRemove={() => onChange(null)}
            />
          ) : null}
          {!value && currentUrl ? (
            <RemoteImage
              url={currentUrl}
              label={fieldProps.label}
              className="h-24 w-24 rounded-field"
            />
          ) : null}
          <View className="flex-row flex-wrap gap-2">
            <PickButton
              icon="camera-outline"
              label={t('files.takePhoto')}
              pickFile={() => pickImage('camera')}
              onPicked={onChange}
            />
            <PickButton
              icon="images-outline"
              label={t('files.chooseImage')}
              pickFile={() => pickImage('library')}
              onPicked={onChange}
            />
          </View>
        </View>
      )}
    </FormField>
  );
}

export function DocumentField({ mimeTypes = ['application/pdf', 'image/*'], ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <FormField {...fieldProps}>
      {({ value, onChange }) =>
        value ? (
          <PickedFileRow
            file={value}
            leading={<IconBadge icon="document-text" />}
            onRemove={() => onChange(null)}
          />
        ) : (
          <PickButton
            icon="attach"
            label={t('files.chooseFile')}
            pickFile={() => pickDocument(mimeTypes)}
            onPicked={onChange}
          />
        )
      }
    </FormField>
  );
}
