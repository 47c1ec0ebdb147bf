export const OSM_CREDIT = '© OpenStreetMap contributors';

export const OSM_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';
