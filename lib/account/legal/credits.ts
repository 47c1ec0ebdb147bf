import { OSM_COPYRIGHT_URL, OSM_CREDIT } from '../../places/credits';
import type { Passage } from './passage';

export const credits = (): Passage[] => [
  {
    heading: 'Restaurants',
    text: `${OSM_CREDIT}, under the Open Database License 1.0. See ${OSM_COPYRIGHT_URL}\nThe positions of a few malls are © Overture Maps Foundation.`,
  },
  {
    heading: 'Guide picks',
    text: 'The picks and their distinctions are from the MICHELIN Guide Philippines 2026 (guide.michelin.com), © MICHELIN. Salusalo is not affiliated with the guide.',
  },
  {
    heading: 'Cities and districts',
    text: 'City boundaries are from github.com/faeldon/philippines-json-maps, under the MIT License. District outlines are model-labelled estimates, not official boundaries.',
  },
  {
    heading: 'Receipt reading',
    text: 'Receipts are read with the PP-OCRv4 models of the PaddleOCR project, under the Apache License 2.0.',
  },
  {
    heading: 'Icons',
    text: 'Material Icons by Google, under the Apache License 2.0.',
  },
];
