import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AVATAR_COLOR_SLOTS,
  AVATAR_MODELS,
  FIXED_AVATAR_COLORS,
  isLightColor,
} from 'rifqa-core/Avatars';
import { Icon } from '../../../components/display/Icon';
import { PictureOption } from '../../../components/forms/PictureOption';
import { SegmentedTabs } from '../../../components/forms/SegmentedTabs';

function Swatch({ color, ...optionProps }) {
  const checkColor = isLightColor(color) ? FIXED_AVATAR_COLORS.ink : FIXED_AVATAR_COLORS.white;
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
  const slotOptions = AVATAR_COLOR_SLOTS.map((slot, index) => ({
    value: index,
    label: t([`avatars.models.${model}.${slot}`, `avatars.slots.${slot}`]),
  }));

  function selectColor(newColor) {
    onChange({
      model,
      colors: colors.map((color, index) => (index === slotIndex ? newColor : color)),
    });
  }

  return (
    <View className="gap-3">
      <SegmentedTabs options={slotOptions} value={slotIndex} onChange={setSlotIndex} />
      <View
        role="radiogroup"
        aria-label={slotOptions[slotIndex].label}
        className="flex-row flex-wrap"
      >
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
