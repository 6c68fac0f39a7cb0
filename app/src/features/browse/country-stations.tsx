import { genreName, placeName } from '@greek-radio/domain/names';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { browseText } from '@/locales/browse';
import { useLanguage, useText } from '@/locales/use-text';
import { SCREEN_MARGIN } from '@/theme/sizes';
import { CataloguePlaceholder } from '@/views/stations/catalogue-placeholder';
import { EmptyState } from '@/views/controls/empty-state';
import { StationListView, type RowsInView } from '@/views/stations/station-list-view';
import { FilterMenu } from './filter-menu';
import {
  MAIN_GENRES,
  narrowStations,
  NO_FILTERS,
  NO_REGION,
  regionsOf,
  stationsOf,
  stylesOf,
  type Filters,
} from './station-filters';

export interface CountryView {
  filters: Filters;
  rowsInView: RowsInView;
}

interface Props extends CountryView {
  country: 'GR' | 'CY';
  onFilter(filters: Filters): void;
}

export function CountryStations({ country, filters, rowsInView, onFilter }: Props): ReactNode {
  const { catalogue } = useServices();
  const text = useText(browseText);
  const language = useLanguage();
  const { status, stations: curated } = useStore(catalogue.store);
  const stations = useMemo(() => stationsOf(country, curated), [country, curated]);
  const musicStyles = useMemo(() => stylesOf(stations), [stations]);
  const regions = useMemo(() => regionsOf(stations, language), [stations, language]);
  const list = useMemo(
    () => ({
      id: `browse/${country}/${filters.genre ?? 'all'}/${filters.region ?? 'all'}`,
      stations: narrowStations(stations, filters),
    }),
    [country, stations, filters],
  );

  if (status !== 'ready') return <CataloguePlaceholder />;
  if (stations.length === 0) return <EmptyState text={text.noStations} />;
  const clear = { label: text.clearFilters, run: () => onFilter(NO_FILTERS) };
  return (
    <>
      <View style={styles.filters}>
        <FilterMenu
          title={text.genre}
          allLabel={text.allGenres}
          choices={MAIN_GENRES}
          kindsOfLast={musicStyles}
          labelOf={(genre) => genreName(genre, language)}
          chosen={filters.genre}
          onChoose={(genre) => onFilter({ ...filters, genre })}
        />
        {regions.length > 1 && (
          <FilterMenu
            title={text.region}
            allLabel={text.allRegions}
            choices={regions}
            labelOf={(id) => (id === NO_REGION ? text.noRegion : placeName(id, language))}
            chosen={filters.region}
            onChoose={(region) => onFilter({ ...filters, region })}
          />
        )}
      </View>
      <StationListView
        list={list}
        rowsInView={rowsInView}
        ListEmptyComponent={<EmptyState text={text.nothingFits} action={clear} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
  },
});
