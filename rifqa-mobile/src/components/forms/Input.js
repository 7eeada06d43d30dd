import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, TextInput, View } from 'react-native';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '../../constants/theme';
import { Icon } from '../display/Icon';
import { IsSheetContext } from '../layout/Sheet';
import { useTheme } from '../layout/ThemedRoot';
import { SheetTextInput } from './SheetTextInput';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };
const KIND_PROPS = {
  text: {},
  multiline: { multiline: true, textAlignVertical: 'top' },
  search: { ...VERBATIM, inputMode: 'search' },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  // The iOS decimal pad has no minus sign.
  signedDecimal: {
    ...VERBATIM,
    keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' }),
  },
  code: {
    ...VERBATIM,
    autoCapitalize: 'characters',
    autoComplete: 'off',
    // Both open a Latin layout on a phone whose keyboard is Arabic.
    keyboardType: Platform.select({ ios: 'ascii-capable', android: 'visible-password' }),
  },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel' },
  url: { ...VERBATIM, inputMode: 'url' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
};
const PROSE_KINDS = ['text', 'multiline', 'search'];
// iOS orders text by `writingDirection`. Android orders digit groups and signs by `direction`.
const LTR_STYLE = { writingDirection: 'ltr', direction: 'ltr' };

export function getFieldBoxClasses({ hasError, isFocused }) {
  const idleBorder = isFocused ? 'border-primary' : 'border-muted/40';
  return `min-h-field flex-row items-center gap-2 rounded-field border bg-card px-4 ${hasError ? 'border-danger' : idleBorder}`;
}

/** A text box. `kind` is a key of KIND_PROPS and selects the keyboard. */
export function Input({ label, kind = 'text', icon, hasError = false, onBlur, ...props }) {
  const { t } = useTranslation();
  const { colors, isRtl } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const InputComponent = useContext(IsSheetContext) ? SheetTextInput : TextInput;
  const style = {
    flex: 1,
    minWidth: 0,
    minHeight: kind === 'multiline' ? 124 : 50,
    // A taller box would grow behind the keyboard, where iOS does not follow the caret.
    maxHeight: 220,
    paddingVertical: kind === 'multiline' ? 12 : 0,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.text,
    // Unlike Text, TextInput does not mirror textAlign.
    textAlign: isRtl ? 'right' : 'left',
    ...(PROSE_KINDS.includes(kind) ? null : LTR_STYLE),
    // The surrounding box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  };

  return (
    <View className={getFieldBoxClasses({ hasError, isFocused })}>
      {icon ? <Icon name={icon} tone="muted" size={20} /> : null}
      <InputComponent
        aria-label={label}
        aria-invalid={hasError}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        secureTextEntry={kind === 'password' && !isRevealed}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={style}
        {...KIND_PROPS[kind]}
        {...props}
      />
      {kind === 'password' ? (
        <Pressable
          role="button"
          aria-label={t(isRevealed ? 'common.hideCharacters' : 'common.showCharacters')}
          onPress={() => setIsRevealed(!isRevealed)}
          className="-me-3 h-11 w-11 items-center justify-center active:opacity-70"
        >
          <Icon name={isRevealed ? 'eye-off-outline' : 'eye-outline'} tone="muted" />
        </Pressable>
      ) : null}
    </View>
  );
}

export function SearchInput({ label, ...props }) {
  return <Input kind="search" icon="search" label={label} placeholder={label} {...props} />;
}
