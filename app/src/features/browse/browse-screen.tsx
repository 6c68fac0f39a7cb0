import { useState, type ReactNode } from 'react';
import { commonText } from '@/locales/common';
import { useText } from '@/locales/use-text';
import { OfflineStrip } from '@/views/frame/offline-strip';
import { Screen } from '@/views/frame/screen';
import { CountryStations } from './country-stations';
import { SectionTabs, type Section } from './section-tabs';
import { NO_FILTERS } from './station-filters';
import { WorldStations } from './world-stations';

export function BrowseScreen(): ReactNode {
  const { browse } = useText(commonText);
  const [section, setSection] = useState<Section>('GR');
  const [filters, setFilters] = useState({ GR: NO_FILTERS, CY: NO_FILTERS });

  return (
    <Screen kind="tab" title={browse}>
      <SectionTabs chosen={section} onChoose={setSection} />
      <OfflineStrip />
      {section === 'world' ? (
        <WorldStations />
      ) : (
        <CountryStations
          country={section}
          filters={filters[section]}
          onFilter={(chosen) => setFilters({ ...filters, [section]: chosen })}
        />
      )}
    </Screen>
  );
}
