import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { toggleLinePrefix, wrapSelection } from 'rifqa-core/Markdown';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { MarkdownView } from '../display/MarkdownView';
import { Card } from '../layout/Card';
import { BoundField } from './BoundField';
import { Input } from './Input';
import { SegmentedTabs } from './SegmentedTabs';

const MODES = ['write', 'preview'];
const FORMATS = [
  { name: 'bold', glyph: 'B', opening: '**', closing: '**' },
  { name: 'heading', icon: 'text', linePrefix: '## ' },
  { name: 'list', icon: 'list', linePrefix: '- ' },
  { name: 'quote', icon: 'chatbox-ellipses-outline', linePrefix: '> ' },
  { name: 'link', icon: 'link', opening: '[', closing: '](https://)' },
];

function MarkdownInput({ label, value, onChange, hasError }) {
  const { t } = useTranslation();
  const [selection, setSelection] = useState({ start: value.length, end: value.length });

  function applyFormat({ name, linePrefix, opening, closing }) {
    const text = linePrefix
      ? toggleLinePrefix(value, selection, linePrefix)
      : wrapSelection(value, selection, {
          opening,
          closing,
          placeholder: t(`markdown.placeholders.${name}`),
        });
    const caretOffset = Math.max(0, selection.end + text.length - value.length);
    setSelection({ start: caretOffset, end: caretOffset });
    onChange(text);
  }

  return (
    <>
      <View role="toolbar" aria-label={t('markdown.toolbar')} className="flex-row gap-1.5">
        {FORMATS.map((format) => (
          <Pressable
            key={format.name}
            role="button"
            aria-label={t(`markdown.formats.${format.name}`)}
            onPress={() => applyFormat(format)}
            className="h-11 w-11 items-center justify-center rounded-[14px] border border-border bg-card active:opacity-70"
          >
            {format.icon ? (
              <Icon name={format.icon} tone="muted" size={20} />
            ) : (
              <AppText variant="heading" tone="muted">
                {format.glyph}
              </AppText>
            )}
          </Pressable>
        ))}
      </View>
      <Input
        kind="multiline"
        rows={8}
        label={label}
        value={value}
        hasError={hasError}
        onChangeText={onChange}
        onSelectionChange={(event) => setSelection(event.nativeEvent.selection)}
      />
    </>
  );
}

function MarkdownPreview({ markdown }) {
  const { t } = useTranslation();
  return (
    <Card className="min-h-44">
      {markdown.trim() ? (
        <MarkdownView markdown={markdown} />
      ) : (
        <AppText tone="muted">{t('markdown.emptyPreview')}</AppText>
      )}
    </Card>
  );
}

/** A Markdown editor with a toolbar and a preview. It takes BoundField's props. */
export function MarkdownField(fieldProps) {
  const { t } = useTranslation();
  const [mode, setMode] = useState('write');
  const modeOptions = MODES.map((value) => ({ value, label: t(`markdown.modes.${value}`) }));
  return (
    <BoundField {...fieldProps}>
      {({ value, ...control }) => (
        <>
          <SegmentedTabs options={modeOptions} value={mode} onChange={setMode} />
          {mode === 'write' ? (
            <MarkdownInput label={fieldProps.label} value={value ?? ''} {...control} />
          ) : (
            <MarkdownPreview markdown={value ?? ''} />
          )}
        </>
      )}
    </BoundField>
  );
}
