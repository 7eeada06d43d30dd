import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/forms/Button';
import { IconButton } from '../../../components/forms/IconButton';
import { SearchInput } from '../../../components/forms/Input';
import { AuditFilterSheet } from './AuditFilterSheet';

/** `onChange` gets the changed values of `filters`. `onClear` is null when none is set. */
export function AuditFilterBar({ filters, onChange, onClear }) {
  const { t } = useTranslation();
  const [openFilterName, setOpenFilterName] = useState(null);
  const buttons = [
    { name: 'actorId', icon: 'person-outline', isSet: Boolean(filters.actorId) },
    { name: 'action', icon: 'flash-outline', isSet: Boolean(filters.action) },
    { name: 'days', icon: 'calendar-outline', isSet: Boolean(filters.fromDay || filters.toDay) },
  ];

  return (
    <View className="gap-2.5">
      <SearchInput
        label={t('audit.search')}
        maxLength={120}
        value={filters.search}
        onChangeText={(search) => onChange({ search })}
      />
      <View className="flex-row flex-wrap gap-2">
        {buttons.map(({ name, icon, isSet }) => (
          <Button
            key={name}
            isCompact
            className="grow"
            variant={isSet ? 'primary' : 'secondary'}
            icon={isSet ? 'checkmark' : icon}
            label={t(`audit.filters.${name}`)}
            onPress={() => setOpenFilterName(name)}
          />
        ))}
        {onClear ? <IconButton icon="close" label={t('audit.clear')} onPress={onClear} /> : null}
      </View>
      {openFilterName ? (
        <AuditFilterSheet
          name={openFilterName}
          filters={filters}
          onChange={onChange}
          onClose={() => setOpenFilterName(null)}
        />
      ) : null}
    </View>
  );
}
