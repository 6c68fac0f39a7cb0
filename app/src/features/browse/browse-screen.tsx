import { useState, type ReactNode } from 'react';
import { commonText } from '@/locales/common';
import { useText } from '@/locales/use-text';
import { OfflineStrip } from '@/views/frame/offline-strip';
import { Screen } from '@/views/frame/screen';
import { createRowsInView } from '@/views/stations/station-list-view';
import { CountryStations, type CountryView } from './country-stations';
import { firstPageOf, GenreStations, type GenreView } from './genre-stations';
import { SectionTabs, type Section } from './section-tabs';
import { NO_FILTERS, type Filters } from './station-filters';
import { WorldGenres } from './world-genres';

const viewWith = (filters: Filters): CountryView => ({ filters, rowsInView: createRowsInView() });

/** Holds where the listener is in each section, so that a look at another loses nothing. */
export function BrowseScreen(): ReactNode {
  const { browse } = useText(commonText);
  const [section, setSection] = useState<Section>('GR');
  const [countries, setCountries] = useState(() => ({
    GR: viewWith(NO_FILTERS),
    CY: viewWith(NO_FILTERS),
  }));
  const [world, setWorld] = useState<GenreView>();

  return (
    <Screen kind="tab" title={browse}>
      <SectionTabs chosen={section} onChoose={setSection} />
      <OfflineStrip />
      {section !== 'world' ? (
        <CountryStations
          {...countries[section]}
          country={section}
          onFilter={(filters) => setCountries({ ...countries, [section]: viewWith(filters) })}
        />
      ) : world ? (
        <GenreStations view={world} onChange={setWorld} />
      ) : (
        <WorldGenres onOpen={(genre) => setWorld(firstPageOf(genre))} />
      )}
    </Screen>
  );
}
