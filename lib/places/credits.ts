export const OSM_CREDIT = '© OpenStreetMap contributors';

export const OSM_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export const DATA_CREDITS = [
  {
    heading: 'Everyday places',
    text: `Names, positions, hours, contacts and dietary tags are ${OSM_CREDIT}, under the Open Database License 1.0: ${OSM_COPYRIGHT_URL}`,
  },
  {
    heading: 'Guide picks',
    text: 'Awards, addresses and price bands are facts from the MICHELIN Guide Philippines 2026, © MICHELIN, which has no tie to Salusalo. Its reviews are at https://guide.michelin.com',
  },
  {
    heading: 'Cities and districts',
    text: 'Our outlines are approximate. They were fitted to Philippines JSON Maps, © James Faeldon, under the MIT License: https://github.com/faeldon/philippines-json-maps',
  },
];
