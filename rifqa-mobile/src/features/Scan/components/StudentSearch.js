import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { matchesSearchText } from 'rifqa-core';
import { AppText } from '../../../components/display/AppText';
import { QueryView } from '../../../components/feedback/QueryView';
import { SearchInput } from '../../../components/forms/Input';
import { useRoster } from '../roster.hooks';
import { StudentRow } from './StudentRow';

const MAX_VISIBLE_MATCHES = 5;

/** Stops one match past the visible ones, because folding thousands of names would delay typing. */
function findFirstMatches(students, searchText) {
  const matches = [];
  for (const student of students) {
    if (student.cardStatus === 'active' && matchesSearchText(student.displayName, searchText)) {
      matches.push(student);
    }
    if (matches.length > MAX_VISIBLE_MATCHES) break;
  }
  return matches;
}

function MatchList({ matches, onSelect }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2.5">
      {matches.slice(0, MAX_VISIBLE_MATCHES).map((student) => (
        <StudentRow key={student.id} student={student} onPress={() => onSelect(student)} />
      ))}
      {matches.length === 0 || matches.length > MAX_VISIBLE_MATCHES ? (
        <AppText variant="caption" tone="muted" align="center">
          {t(matches.length === 0 ? 'scan.noMatches' : 'scan.moreMatches')}
        </AppText>
      ) : null}
    </View>
  );
}

/** Searches the cached roster by name, so it works offline. */
export function StudentSearch({ onSelect }) {
  const { t } = useTranslation();
  const rosterQuery = useRoster({ refetchOnMount: 'always' });
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <SearchInput label={t('scan.searchLabel')} value={searchText} onChangeText={setSearchText} />
      <QueryView query={rosterQuery}>
        {({ students }) => (
          <MatchList matches={findFirstMatches(students, searchText)} onSelect={onSelect} />
        )}
      </QueryView>
    </>
  );
}
