import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/forms/Button';
import { IconButton } from '../../../components/forms/IconButton';
import { SearchInput } from '../../../components/forms/Input';
import { useRoleOptions, useTeamOptions } from '../personOptions';
import { PeopleFilterSheet } from './PeopleFilterSheet';

const STATUSES = ['unassigned', 'revoked', 'former'];

/** The search box, the filter sheet, and a button that clears each of `filters`. */
export function PeopleFilterBar({ search, onSearch, filters, onFilter }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const optionsByName = {
    role: useRoleOptions(),
    teamId: useTeamOptions(),
    status: STATUSES.map((value) => ({ value, label: t(`participants.statuses.${value}`) })),
  };
  const activeFilters = Object.entries(optionsByName).flatMap(([name, options]) =>
    options.filter(({ value }) => value === filters[name]).map(({ label }) => ({ name, label })),
  );

  return (
    <>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SearchInput
            label={t('participants.search')}
            placeholder={t('participants.searchPlaceholder')}
            value={search}
            onChangeText={onSearch}
          />
        </View>
        <IconButton
          icon="options-outline"
          label={t('participants.filter')}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {activeFilters.length > 0 ? (
        <View className="flex-row flex-wrap gap-2">
          {activeFilters.map(({ name, label }) => (
            <Button
              key={name}
              isCompact
              variant="secondary"
              icon="close"
              label={label}
              aria-label={t('participants.clearFilter', { label })}
              onPress={() => onFilter({ ...filters, [name]: undefined })}
            />
          ))}
        </View>
      ) : null}
      {isSheetOpen ? (
        <PeopleFilterSheet
          optionsByName={optionsByName}
          filters={filters}
          onChange={onFilter}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}
