import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DEFAULT_TIMEZONE } from 'rifqa-core';
import { findCityByName, searchCities } from 'rifqa-core/Seasons';
import { Button } from '../../../components/forms/Button';
import { TextField } from '../../../components/forms/fields';
import { PillGroup } from '../../../components/forms/PillGroup';

const MAX_SUGGESTIONS = 5;

/** The season form's `city`, `lat`, `lng` and `timezone`. A listed city fills in the other three. */
export function LocationFields({ form }) {
  const { t, i18n } = useTranslation();
  const cityName = useStore(form.store, (state) => state.values.city);
  const [isEditingCoordinates, setIsEditingCoordinates] = useState(false);
  const listedCity = findCityByName(cityName);
  const areCoordinatesShown = isEditingCoordinates || (cityName !== '' && !listedCity);
  const suggestions = searchCities(cityName)
    .slice(0, MAX_SUGGESTIONS)
    .map((city) => ({ value: city[i18n.language], label: city[i18n.language] }));

  function changeCityName(name) {
    const city = findCityByName(name);
    form.setFieldValue('city', name);
    // Coordinates that the admin typed survive an edit of the name; a listed city's do not.
    if (!city && (!listedCity || isEditingCoordinates)) return;
    form.setFieldValue('lat', city?.lat ?? '');
    form.setFieldValue('lng', city?.lng ?? '');
    form.setFieldValue('timezone', DEFAULT_TIMEZONE);
  }

  return (
    <View className="gap-3">
      <TextField
        form={form}
        name="city"
        icon="location-outline"
        label={t('seasons.city')}
        hint={t('seasons.cityHint')}
        onChangeText={changeCityName}
      />
      {suggestions.length > 0 ? (
        <PillGroup
          label={t('seasons.suggestedCities')}
          options={suggestions}
          value={listedCity?.[i18n.language]}
          onChange={changeCityName}
        />
      ) : null}
      {areCoordinatesShown ? (
        <>
          <View className="flex-row gap-3">
            <TextField
              form={form}
              name="lat"
              kind="signedDecimal"
              label={t('seasons.lat')}
              className="flex-1"
            />
            <TextField
              form={form}
              name="lng"
              kind="signedDecimal"
              label={t('seasons.lng')}
              className="flex-1"
            />
          </View>
          <TextField form={form} name="timezone" kind="url" label={t('seasons.timezone')} />
        </>
      ) : (
        <Button
          isCompact
          variant="plain"
          icon="navigate-outline"
          className="self-start"
          label={t('seasons.enterCoordinates')}
          onPress={() => setIsEditingCoordinates(true)}
        />
      )}
    </View>
  );
}
