import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import {
  AVATAR_COLOR_SLOTS,
  AVATAR_MODELS,
  FIXED_AVATAR_COLORS,
  isBrightColor,
} from 'rifqa-core/Avatars';
import { AppText } from '../../../components/display/AppText';
import { Icon } from '../../../components/display/Icon';
import { PictureOption } from '../../../components/forms/PictureOption';

function SlotTab({ label, color, isSelected, onPress }) {
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      className={`min-h-11 flex-1 items-center justify-center gap-0.5 rounded-field pt-1 active:opacity-70 ${isSelected ? 'bg-card' : 'bg-muted-soft'}`}
    >
      <View
        className="h-3.5 w-7 rounded-full border border-muted/30"
        style={{ backgroundColor: color }}
      />
      <AppText variant="tag" align="center" tone={isSelected ? 'primary' : 'muted'}>
        {label}
      </AppText>
    </Pressable>
  );
}

function Swatch({ color, ...optionProps }) {
  const checkColor = isBrightColor(color) ? FIXED_AVATAR_COLORS.ink : FIXED_AVATAR_COLORS.white;
  return (
    <View className="w-[16.6%] items-center">
      <PictureOption {...optionProps}>
        <View
          className="h-10 w-10 items-center justify-center rounded-full border border-muted/30"
          style={{ backgroundColor: color }}
        >
          {optionProps.isSelected ? <Icon name="checkmark" color={checkColor} /> : null}
        </View>
      </PictureOption>
    </View>
  );
}

export function ColorPicker({ avatar, onChange }) {
  const { t } = useTranslation();
  const [slotIndex, setSlotIndex] = useState(0);
  const { model, colors } = avatar;
  const palette = AVATAR_MODELS[model].palettes[AVATAR_COLOR_SLOTS[slotIndex]];
  const slotLabels = AVATAR_COLOR_SLOTS.map((slot) =>
    t([`avatars.models.${model}.${slot}`, `avatars.slots.${slot}`]),
  );

  function selectColor(newColor) {
    onChange({
      model,
      colors: colors.map((color, index) => (index === slotIndex ? newColor : color)),
    });
  }

  return (
    <View className="gap-3">
      <View role="tablist" className="flex-row rounded-card bg-muted-soft p-1">
        {slotLabels.map((label, index) => (
          <SlotTab
            key={AVATAR_COLOR_SLOTS[index]}
            label={label}
            color={colors[index]}
            isSelected={index === slotIndex}
            onPress={() => setSlotIndex(index)}
          />
        ))}
      </View>
      <View role="radiogroup" aria-label={slotLabels[slotIndex]} className="flex-row flex-wrap">
        {Object.entries(palette).map(([name, color]) => (
          <Swatch
            key={name}
            color={color}
            label={t(`avatars.colors.${name}`)}
            isSelected={color === colors[slotIndex]}
            onPress={() => selectColor(color)}
          />
        ))}
      </View>
    </View>
  );
}
