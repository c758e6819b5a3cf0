import type { IconName } from '@/components/Icon';

interface CreditLink {
  icon: IconName;
  label: string;
  description: string;
  url: string;
}

export const CREDIT_SECTIONS: { title: string; links: CreditLink[] }[] = [
  {
    title: 'Maps, names and roads',
    links: [
      {
        icon: 'map-outline',
        label: '© Mapbox',
        description: 'Map styles and tiles',
        url: 'https://www.mapbox.com/about/maps/',
      },
      {
        icon: 'account-group-outline',
        label: '© OpenStreetMap',
        description: 'Map data by its contributors, under the ODbL',
        url: 'https://www.openstreetmap.org/copyright',
      },
      {
        icon: 'map-search-outline',
        label: 'Nominatim',
        description: 'Place names and search',
        url: 'https://nominatim.org/',
      },
      {
        icon: 'road-variant',
        label: 'OSRM',
        description: 'Routes along roads and paths',
        url: 'https://project-osrm.org/',
      },
      {
        icon: 'earth',
        label: 'Natural Earth',
        description: 'Land and coastlines without a connection',
        url: 'https://www.naturalearthdata.com/',
      },
    ],
  },
  {
    title: 'Spotted a mistake?',
    links: [
      {
        icon: 'pencil-outline',
        label: 'Fix the map',
        description: 'Correct a road or a name on OpenStreetMap',
        url: 'https://www.openstreetmap.org/fixthemap',
      },
      {
        icon: 'message-outline',
        label: 'Improve this map',
        description: 'Send feedback to Mapbox',
        url: 'https://apps.mapbox.com/feedback/',
      },
    ],
  },
];
