/** In the order of the filter sheet: the most wanted first. */
export const CUISINE_LABELS = {
  filipino: 'Filipino',
  japanese: 'Japanese',
  korean: 'Korean',
  chinese: 'Chinese',
  italian: 'Italian',
  american: 'American',
  cafe: 'Café',
  seafood: 'Seafood',
  steakhouse: 'Steakhouse',
  spanish: 'Spanish',
  thai: 'Thai',
  vietnamese: 'Vietnamese',
  indian: 'Indian',
  mexican: 'Mexican',
  french: 'French',
  'middle-eastern': 'Middle Eastern',
  mediterranean: 'Mediterranean',
  pizza: 'Pizza',
  burger: 'Burgers',
  chicken: 'Chicken',
  barbecue: 'Barbecue',
  dessert: 'Dessert',
  taiwanese: 'Taiwanese',
  singaporean: 'Singaporean',
  malaysian: 'Malaysian',
  indonesian: 'Indonesian',
  greek: 'Greek',
  'latin-american': 'Latin American',
  asian: 'Asian',
  european: 'European',
  contemporary: 'Contemporary',
  international: 'International',
};

export type Cuisine = keyof typeof CUISINE_LABELS;

export const CUISINES = Object.keys(CUISINE_LABELS) as [Cuisine, ...Cuisine[]];

export const cuisineCalled = (word: string) =>
  CUISINES.find((cuisine) => [cuisine, `${cuisine}s`].includes(word));

const FAMILIES: Partial<Record<Cuisine, Cuisine[]>> = {
  american: ['burger'],
  asian: [
    'japanese',
    'korean',
    'chinese',
    'taiwanese',
    'thai',
    'vietnamese',
    'singaporean',
    'malaysian',
    'indonesian',
    'indian',
  ],
  chinese: ['taiwanese'],
  european: ['italian', 'spanish', 'french', 'greek'],
  italian: ['pizza'],
  'latin-american': ['mexican'],
  mediterranean: ['greek', 'middle-eastern'],
};

/** Every cuisine under which a place is found: a pizzeria is also Italian. */
export const withFamilies = (cuisines: Cuisine[]) =>
  CUISINES.filter((family) =>
    cuisines.some(
      (each) => each === family || FAMILIES[family]?.includes(each),
    ),
  );
