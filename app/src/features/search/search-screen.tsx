import searchIcon from '@iconify-icons/ic/round-search';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { commonText } from '@/locales/common';
import { searchText } from '@/locales/search';
import { useText } from '@/locales/use-text';
import { EmptyState } from '@/views/controls/empty-state';
import { OfflineStrip } from '@/views/frame/offline-strip';
import { Screen } from '@/views/frame/screen';
import { SearchField } from '@/views/controls/search-field';
import { Segments } from '@/views/controls/segments';
import { TAPS_PASS_KEYBOARD } from '@/views/stations/station-list-view';
import { SearchResults } from './search-results';
import { SEGMENTS, useSearch, type Segment } from './use-search';
import { useSegment } from './use-segment';

export function SearchScreen(): ReactNode {
  const common = useText(commonText);
  const text = useText(searchText);
  const [typed, setTyped] = useState('');
  const search = useSearch(typed);
  const [segment, choose] = useSegment(search);
  const type = (value: string): void => {
    setTyped(value);
    if (value === '') choose(undefined);
  };

  return (
    <Screen kind="tab" title={common.search}>
      <OfflineStrip />
      <SearchField label={text.field} value={typed} onChange={type} />
      {search.query ? (
        <>
          <Segments<Segment>
            choices={SEGMENTS}
            names={text.segments}
            countOf={(one) => search[one].items?.length}
            chosen={segment}
            onChoose={choose}
          />
          <SearchResults search={search} segment={segment} />
        </>
      ) : (
        <ScrollView {...TAPS_PASS_KEYBOARD}>
          <EmptyState glyph={searchIcon} text={text.invitation} detail={text.invitationDetail} />
        </ScrollView>
      )}
    </Screen>
  );
}
