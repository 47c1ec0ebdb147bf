/** One of the group's own places, as people type or paste it. */
import { z } from 'zod/v3';
import { lineField, textField, typedField } from '../fields';
import { readLink } from './place';

const LONGEST_PASTE = 2000;

const pasteField = typedField(
  LONGEST_PASTE,
  `Use at most ${LONGEST_PASTE} characters.`,
);

// With no scheme it takes "www." or a path to make a link, since "Cafe.ph" may be a name.
const LINK =
  /(?:[Hh][Tt]{2}[Pp][Ss]?:\/\/|\b[Ww]ww\.|\b(?:[\w-]{1,63}\.){1,4}[a-z]{2,3}\/)\S+/;

export function splitAtLink(text: string) {
  const [link] = LINK.exec(text) ?? [];
  if (!link) return { words: text, link: '' };
  return {
    words: text
      .replace(new RegExp(LINK, 'g'), ' ')
      .replace(/\s+/g, ' ')
      .replace(/^[ ,:–—·|-]{1,9}|[ ,:–—·|(<-]{1,9}$/g, ''),
    link: link.replace(link.includes('(') ? /[.,!>]$/ : /[.,!)>]{1,3}$/, ''),
  };
}

/** A long map link spells out the name of its place. A short one would have to be fetched. */
function nameIn(link: string): string {
  const [, spelled = ''] = /\/maps\/place\/([^/?@]+)/.exec(link) ?? [];
  const name = new URLSearchParams(`n=${spelled.replace(/&/g, '%26')}`).get(
    'n',
  );
  return /^data=|°|^[\d.,\s-]*$/.test(name ?? '') ? '' : name!.split(',')[0]!;
}

type TypedPlace = { name: string; address: string; link: string };

/** Moves a link that was pasted into any field to its own. */
export function sortPasted(typed: TypedPlace): TypedPlace {
  const name = splitAtLink(typed.name);
  const address = splitAtLink(typed.address);
  const link =
    splitAtLink(typed.link).link ||
    typed.link.trim() ||
    name.link ||
    address.link;
  return { name: name.words || nameIn(link), address: address.words, link };
}

const withScheme = (link: string) =>
  /^[a-z][a-z\d+-]*:/i.test(link) ? link : `https://${link}`;

const linkField = z.string().transform((typed, context) => {
  const link = typed && readLink(withScheme(typed));
  if (link === null)
    context.addIssue({
      code: 'custom',
      message: 'Paste a web link, one that starts with http or https.',
    });
  return link ? link.url : undefined;
});

const extras = {
  landmark: z
    .object({
      name: lineField('the mall or campus', 120),
      lat: z.number().min(-90).max(90),
      lng: z.number().min(-180).max(180),
    })
    .optional(),
  home: z.boolean().optional(),
};

const typedFields = z.object({
  name: pasteField,
  address: pasteField.default(''),
  link: pasteField.default(''),
  ...extras,
});

export const ownPlaceFields = typedFields
  .transform((typed) => ({ ...typed, ...sortPasted(typed) }))
  .pipe(
    z.object({
      name: lineField('the name of the place', 60),
      address: textField(200).transform((address) => address || undefined),
      link: linkField,
      ...extras,
    }),
  );
