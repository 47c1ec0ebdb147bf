import { z } from 'zod/v3';
import type { WithId } from '../../refs';
import { refuse } from '../../refusal';
import { tidyLine } from '../../text';
import type { PlaceFacts } from '../restaurant';
import type { AreaFinder } from './locate';
import { readTags, VENUES, type Tags } from './osmTags';

export const IMPORTED_ID_PREFIX = 'osm-';

/** OpenStreetMap's own limit. */
const LONGEST_TAG = 255;
const LONGEST_NAME = 100;

const point = z.object({ lat: z.number(), lon: z.number() });

const elementSchema = point.partial().extend({
  type: z.enum(['node', 'way', 'relation']),
  id: z.number().int().positive().safe(),
  center: point.optional(),
  tags: z
    .record(
      z.string().transform((value) => tidyLine(value).slice(0, LONGEST_TAG)),
    )
    .default({}),
});

const replySchema = z.object({
  elements: z.array(z.unknown()),
  remark: z.string().optional(),
});

type Element = z.output<typeof elementSchema>;

/** A place, or the reason that this is not one. */
function readElement(
  { type, id, center, ...element }: Element,
  locate: AreaFinder,
): WithId<PlaceFacts> | string {
  const tags: Tags = element.tags;
  const { lat, lon: lng } = center ?? element;
  const name = tags.name || tags['name:en'];
  const venue = VENUES.get(tags.amenity);
  if (!venue) return 'it is not a place to eat or drink';
  if (!name) return 'it has no name';
  if (name.length > LONGEST_NAME)
    return `its name is over ${LONGEST_NAME} characters`;
  if (tags.disused === 'yes' || /^(closed|off)$/.test(tags.opening_hours ?? ''))
    return 'it has closed';
  if (/^(private|no)$/.test(tags.access ?? ''))
    return 'it is not open to the public';
  if (lat === undefined || lng === undefined)
    return 'it has no position (end the query with "out center tags;")';
  const where = locate({ lat, lng });
  if (!where) return 'it is outside Metro Manila';
  return {
    id: `${IMPORTED_ID_PREFIX}${type}-${id}`,
    ...readTags(tags, name, venue),
    ...where,
    lat,
    lng,
    guide: null,
    osmIds: [`${type}/${id}`],
  };
}

/** Reads a reply of the Overpass API. Each record that it skips gets a sentence. */
export function readOverpass(json: unknown, locate: AreaFinder) {
  const { elements, remark } =
    replySchema.safeParse(json).data ??
    refuse(
      'invalid-argument',
      'That is not Overpass JSON: it has no "elements" list.',
    );
  if (remark?.includes('error'))
    refuse(
      'invalid-argument',
      `That download is incomplete. Overpass said: ${tidyLine(remark)}`,
    );

  const places: WithId<PlaceFacts>[] = [];
  const skipped: string[] = [];
  elements.forEach((raw, position) => {
    const { data, error } = elementSchema.safeParse(raw);
    if (!data) {
      const [issue] = error.issues;
      skipped.push(
        `record ${[position + 1, ...(issue?.path ?? [])].join(', ')}: ${issue?.message.toLowerCase()}`,
      );
      return;
    }
    const read = readElement(data, locate);
    if (typeof read !== 'string') places.push(read);
    else
      skipped.push(
        `${data.type}/${data.id}${data.tags.name ? ` (${data.tags.name})` : ''}: ${read}`,
      );
  });
  return { places, skipped };
}
