import { defineText } from './language';

export const browseText = defineText(
  {
    sections: { GR: 'Greece', CY: 'Cyprus', world: 'World' },
    genre: 'Genre',
    allGenres: 'All genres',
    region: 'Region',
    allRegions: 'All regions',
    noRegion: 'No region',
    noStations: 'No stations here yet.',
    nothingFits: 'No station fits these filters.',
    clearFilters: 'Clear filters',
    backToGenres: 'Back to genres',
    showMore: 'Show more',
    shownOf: (shown: number, all: number) => `${shown} of ${all} stations`,
  },
  {
    sections: { GR: 'Ελλάδα', CY: 'Κύπρος', world: 'Κόσμος' },
    genre: 'Είδος',
    allGenres: 'Όλα τα είδη',
    region: 'Περιοχή',
    allRegions: 'Όλες οι περιοχές',
    noRegion: 'Χωρίς περιοχή',
    noStations: 'Δεν υπάρχουν ακόμη σταθμοί εδώ.',
    nothingFits: 'Κανένας σταθμός δεν ταιριάζει με αυτά τα φίλτρα.',
    clearFilters: 'Καθαρισμός φίλτρων',
    backToGenres: 'Πίσω στα είδη',
    showMore: 'Περισσότεροι σταθμοί',
    shownOf: (shown, all) => `${shown} από ${all} σταθμούς`,
  },
);
