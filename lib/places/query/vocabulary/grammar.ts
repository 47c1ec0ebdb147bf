import type { GuideWish } from '../../criteria';

/** Words that say how their neighbours are meant, by the role that they play. */
export const GRAMMAR = {
  pause: '',
  and: 'and, at, plus, n, tsaka, saka, at saka, pati',
  or: 'or, o, nor, o kaya, or kaya, and or',
  to: 'to',
  but: 'but, pero',
  anything: 'anything, everything, any cuisine, any food, whatever',
  not: `no, not, non, none, nothing, without, except, excluding, avoid, avoiding, skip, minus,
    neither, dont, doesnt, cant, cannot, wont, isnt, hate, dislike, tired of, sick of,
    other than, besides, aside from, apart from, instead of, rather than, outside, away from,
    far from, anywhere but, hindi, di, hnd, wala, walang, wag, huwag, maliban, bukod,
    iwas, malayo, wag sana, huwag sana, hindi sana, wala sanang, wag na lang`,
  /** Refuses what follows it or, with nothing there, what came before. */
  refused: `bawal, ayoko, ayaw, yoko, pass, sawa, umay, nakakasawa, allergic, allergy,
    allergies, intolerant, intolerance, not allowed`,
  /** Ends a list that is wanted after all: "no korean, thai or indian instead". */
  instead: 'instead, na lang, nlng, sana, please, pls, ok, okay, is fine',

  for: `for, pang, para, party of, group of, family of, team of, barkada of, table of,
    seats, fits, kasya, headcount`,
  we: 'kami, tayo, we, were, of us',
  me: 'me, myself, i, ako',
  with: 'with, kasama',
  alone: 'solo, alone, mag isa, just me, by myself, for myself, pang isang tao',
  /** Counts everybody. */
  people:
    'pax, px,  people, ppl, person, persons, tao, katao, heads, guests, diners, seater',
  /** Counts some of the party. */
  companions: `friend, other, other people, officemate, workmate, coworker, co worker,
    colleague, teammate, classmate, cousin, client, buddies, adult, kid, child, children,
    toddler, senior, guys, girls, boys, kaibigan, barkada, tropa, pinsan, bata, matanda,
    anak, kapatid, katrabaho`,
  /** The number before it counts no people and no pesos. */
  unit: `am, pm, nn, oclock, ish, ng gabi, ng hapon, ng umaga, ng tanghali, st, nd, rd, th,
    hour, hr, minute, min, mins, day, week, month, year, yr, yo, km, meters, course, floor,
    percent, stars rating, tables`,
  /** Nor does the number after it. */
  label: `alas, top, until, till, by, after, before, project, terminal, level, tower, phase,
    jan, january, feb, february, mar, march, apr, april, jun, june, jul, july, aug, august,
    sep, sept, september, oct, october, nov, november, dec, december, monday, mon, tuesday,
    tue, wednesday, wed, thursday, thu, thur, friday, fri, saturday, sat, sunday, sun, lunes,
    martes, miyerkules, huwebes, biyernes, sabado, linggo, today, tonight, tomorrow, tmrw,
    later, night, past, mamaya, bukas, lunch around, dinner around`,
  star: 'star, stars',

  peso: 'php, peso, pesos, piso',
  each: `each, pp, per head, per pax, per person, per tao, a head, a person, kada tao,
    kada isa, kada ulo, bawat isa, bawat tao, isang tao`,
  total:
    'total, in all, altogether, lahat lahat, lahat na, for everyone, for all',
  above: 'above, over, at least, more than, minimum, starting',
  upwards: 'and up, and above, or more, pataas',
  budget: 'budget, badyet',
  cheap: `cheap, cheaper, cheapest, affordable, inexpensive, low cost, low price, mura,
    mumurahin, pinakamura, tipid, matipid, nagtitipid, abot kaya, pang masa, broke,
    petsa de peligro, walang pera, walang budget, wallet friendly, pocket friendly,
    student friendly, presyong estudyante, swak sa bulsa`,
  moderate: 'mid range, mid priced, moderate, moderately priced',
  /** Refused, it asks for somewhere cheap. */
  costly: 'expensive, pricey, pricy, mahal, mamahalin, kamahalan',
  fancy: `fine dining, fine dine, sosyal, sosyalin, susyal, shala, fancy, upscale, high end,
    luxury, luxurious, splurge, classy, posh, bougie, bongga, yayamanin, pang mayaman`,

  /** Skipped, so that "ayoko na ng chinese" reads as "ayoko chinese". */
  glue: `a, an, the, of, in, on, any, some, my, our, is, are, be, do, does, too, so, very,
    that, more, much, really, want, wanna, like, feel, feeling, into, eat, eats, eating,
    serve, serves, serving, have, has, near, around, in the mood for, a fan of, sa, ng, na,
    nang, ang, yung, ung, mga, si, ni, ko, namin, natin, siya, sya, niya, nya, sila, nila, po,
    muna, naman, lang, lng, din, rin, pa, mag, masyado, gaano, ganun, sobra, talaga, pwede,
    puwede, pede, kumakain, kumain, gusto, trip, bet, mahilig, may, daw, raw`,
};

export const GUIDE_WORDS: Partial<Record<GuideWish, string>> = {
  any: 'michelin, guide, guide pick, award winning',
  starred: 'starred, michelin star, michelin stars, with a star, may star',
  value: 'bib, bib gourmand, gourmand, value pick',
  selected: 'michelin selected, guide selected',
};

export const NUMBER_WORDS = {
  1: 'one, isa',
  2: 'two, dalawa, dalwa, pandalawa',
  3: 'three, tatlo, pantatlo',
  4: 'four, apat',
  5: 'five, lima, panlima',
  6: 'six, anim, half a dozen, half dozen',
  7: 'seven, pito',
  8: 'eight, walo',
  9: 'nine, siyam, syam',
  10: 'ten, sampu, sampo',
  11: 'eleven, labing isa, onse',
  12: 'twelve, labing dalawa, labin dalawa, dose',
  13: 'thirteen, labing tatlo, labin tatlo, trese',
  14: 'fourteen, labing apat, katorse',
  15: 'fifteen, labing lima, labin lima, kinse',
  16: 'sixteen, labing anim',
  17: 'seventeen, labing pito, labim pito',
  18: 'eighteen, labing walo',
  19: 'nineteen, labing siyam, labin siyam',
  20: 'twenty, dalawampu, bente, beinte',
  30: 'thirty, tatlumpu, trenta',
  40: 'forty, apatnapu, kwarenta',
  50: 'fifty, limampu, singkwenta',
  60: 'sixty, animnapu',
};

export const MULTIPLIERS = {
  12: 'dozen, dosena',
  100: 'hundred, daan, raan',
  1000: 'thousand, libo, sanlibo',
};

/** By how many people each stands for. */
export const RELATIVES = {
  1: `wife, husband, hubby, wifey, partner, girlfriend, boyfriend, gf, my bf, bf ko, si bf,
    ni bf, with bf, and bf, jowa, asawa, misis, mister, mom, mother, mama, nanay, dad, father,
    papa, tatay, sister, brother, son, daughter, boss, bestie, best friend, a friend, my friend,
    tita, tito, lola, lolo, kuya, ate`,
  2: 'parents, magulang, grandparents',
};
