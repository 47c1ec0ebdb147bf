const CITY_LABELS = {
  caloocan: 'Caloocan',
  'las-pinas': 'Las Piñas',
  makati: 'Makati',
  malabon: 'Malabon',
  mandaluyong: 'Mandaluyong',
  manila: 'Manila',
  marikina: 'Marikina',
  muntinlupa: 'Muntinlupa',
  navotas: 'Navotas',
  paranaque: 'Parañaque',
  pasay: 'Pasay',
  pasig: 'Pasig',
  pateros: 'Pateros',
  'quezon-city': 'Quezon City',
  'san-juan': 'San Juan',
  taguig: 'Taguig',
  valenzuela: 'Valenzuela',
};

const DISTRICT_LABELS = {
  alabang: 'Alabang',
  'ayala-center': 'Ayala Center',
  banawe: 'Banawe',
  'bf-homes': 'BF Homes',
  bgc: 'BGC',
  binondo: 'Binondo',
  'chino-roces-extension': 'Chino Roces Extension',
  cubao: 'Cubao',
  eastwood: 'Eastwood',
  'entertainment-city': 'Entertainment City',
  ermita: 'Ermita',
  greenhills: 'Greenhills',
  intramuros: 'Intramuros',
  kapitolyo: 'Kapitolyo',
  katipunan: 'Katipunan',
  'legazpi-village': 'Legazpi Village',
  lilac: 'Lilac',
  'little-baguio': 'Little Baguio',
  maginhawa: 'Maginhawa',
  'makati-cbd': 'Makati CBD',
  malate: 'Malate',
  'marikina-centro': 'Marikina Centro',
  'mckinley-hill': 'McKinley Hill',
  moa: 'MOA',
  newport: 'Newport',
  'north-edsa': 'North EDSA',
  ortigas: 'Ortigas',
  poblacion: 'Poblacion',
  quiapo: 'Quiapo',
  rockwell: 'Rockwell',
  'salcedo-village': 'Salcedo Village',
  sampaloc: 'Sampaloc',
  'tomas-morato': 'Tomas Morato',
};

export const AREA_LABELS = { ...CITY_LABELS, ...DISTRICT_LABELS };

/** A city, or a district where people go to eat. */
export type Area = keyof typeof AREA_LABELS;

const DISTRICTS_OF: Partial<Record<Area, Area[]>> = {
  'las-pinas': ['bf-homes'],
  makati: [
    'ayala-center',
    'chino-roces-extension',
    'legazpi-village',
    'makati-cbd',
    'poblacion',
    'rockwell',
    'salcedo-village',
  ],
  mandaluyong: ['ortigas'],
  manila: ['binondo', 'ermita', 'intramuros', 'malate', 'quiapo', 'sampaloc'],
  marikina: ['lilac', 'marikina-centro'],
  muntinlupa: ['alabang'],
  paranaque: ['bf-homes', 'entertainment-city'],
  pasay: ['moa', 'newport'],
  pasig: ['kapitolyo', 'ortigas'],
  'quezon-city': [
    'banawe',
    'cubao',
    'eastwood',
    'katipunan',
    'maginhawa',
    'north-edsa',
    'tomas-morato',
  ],
  'san-juan': ['greenhills', 'little-baguio'],
  taguig: ['bgc', 'mckinley-hill'],
};

export const liesIn = (district: Area, city: Area) =>
  DISTRICTS_OF[city]?.includes(district) ?? false;

/** A place's smallest district and its city: "BGC, Taguig". */
export const describeAreas = (areas: Area[]) =>
  areas
    .filter((_area, at) => at === 0 || at === areas.length - 1)
    .map((area) => AREA_LABELS[area])
    .join(', ');
