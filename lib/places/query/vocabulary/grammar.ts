import type { GuideWish } from '../../criteria';
import type { HoursWish } from '../../hours';

/** Words that say how their neighbours are meant, by the role that they play. */
export const GRAMMAR = {
  pause: '',
  and: 'and, at, plus, n, tsaka, saka, at saka, pati',
  or: 'or, o, nor, o kaya, or kaya, and or',
  to: 'to',
  but: 'but, pero',
  anything: 'anything, everything, any cuisine, any food, whatever',
  not: `no, not, non, none, nothing, never, nowhere, nobody, no one, without, except, except for,
    excluding, exclude, avoid, avoiding, skip, skipping, forget, quit, less of, minus, neither, dont, doesnt, didnt, cant,
    cannot, wont, isnt, arent, hate, dislike, tired of, sick of, sick and tired of, bored of,
    bored with, fed up with, done with, break from, change from, enough of, enough with, had enough,
    stay away from, steer clear of, other than, besides, aside from, apart from, instead of,
    rather than, alternative to, outside, out of, away from, far from, anywhere but, hindi, di, hnd,
    wala, walang, wag, huwag, maliban, bukod, iwas, malayo, labas, wag sana, huwag sana, hindi sana,
    wala sanang, wag na lang, tama na, kesa, kaysa`,
  /** Refuses what follows it or, with nothing there, what came before. */
  refused: `bawal, ayoko, ayaw, yoko, pass, sawa, umay, nakakasawa, nakakaumay, nauumay, nagsawa,
    not allowed, is out, are out, off the table, sucks`,
  /** As `refused`, but only ever of food. */
  allergy: 'allergic, allergy, allergies, intolerant, intolerance',
  /** May stand between a refusal and what it refuses: "not really craving sushi". */
  wanting: `craving, crave, looking for, up for, keen, fond, love, enjoy, prefer, stand, go, going,
    get, try, gonna, even, interested, big fan, big on, huge fan, another, usual, typical, punta,
    pumunta, puro, type`,
  /** Makes what follows neither wanted nor refused. */
  optional: `have to, has to, need to, need not, no need, necessarily, necessary, required, optional,
    not just, not only, kahit hindi, kahit di, kahit walang, hindi kailangan, di kailangan, hindi lang,
    di lang, unless, or not, dont care, doesnt matter`,
  /** Its clause tells of other meals than this one. */
  past: `had, did, already, always, usually, yesterday, last night, last week, last time, all week,
    every day, too much, too many, been, tried, went, used to, kahapon, kagabi, kanina, lagi, palagi,
    kakakain, galing na, tapos na, araw araw`,
  /** What follows is where someone sets out from. */
  from: 'from, galing, taga, manggagaling, live in, lives in, work in, works in, based in',
  /** Ends a list that is wanted after all: "no korean, thai or indian instead". */
  instead:
    'instead, na lang, nlng, sana, please, pls, ok, okay, is fine, are fine, this time',
  /** We may not ask the phone where it is. */
  here: `near me, near us, nearby, nearest, around me, around here, near here, close by, close to me,
    in my area, my location, malapit sa akin, malapit sakin, malapit sa amin, malapit dito`,

  for: `for, pang, para, party of, group of, family of, team of, barkada of, table of,
    seats, fits, kasya, headcount`,
  we: 'kami, tayo, we, were, of us',
  me: 'me, myself, i, ako',
  with: 'with, kasama',
  alone: 'solo, alone, mag isa, just me, by myself, for myself, pang isang tao',
  /** Counts everybody. */
  people:
    'pax, px, people, ppl, person, persons, tao, katao, heads, guests, diners, seater, attendees, participants',
  /** Counts some of the party. */
  companions: `friend, other, other people, officemate, workmate, coworker, co worker,
    colleague, teammate, classmate, cousin, client, buddies, adult, kid, child, children,
    toddler, senior, guys, girls, boys, kaibigan, barkada, tropa, pinsan, bata, matanda,
    anak, kapatid, katrabaho`,
  /** The number before it counts no people and no pesos. */
  unit: `am, pm, nn, oclock, ish, ng gabi, ng hapon, ng umaga, ng tanghali, st, nd, rd, th,
    hour, hr, minute, min, mins, day, week, month, year, yr, yo, km, meters, course, floor,
    percent, stars rating, tables, cars, vans, bottles`,
  /** Nor does the number after it. */
  label: `alas, top, until, till, by, after, before, project, terminal, level, tower, phase,
    past, lunch around, dinner around`,
  star: 'star, stars',

  peso: 'php, peso, pesos, piso',
  each: `each, pp, per head, per pax, per person, per tao, a head, a person, kada tao,
    kada isa, kada ulo, bawat isa, bawat tao, isang tao`,
  total:
    'total, in all, altogether, lahat lahat, lahat na, for everyone, for all',
  above: `above, over, at least, more than, minimum, starting, not under, not below, nothing under,
    nothing below, no less than, not less than`,
  upwards: 'and up, and above, or more, pataas',
  budget: 'budget, badyet',
  cheap: `cheap, cheaper, cheapest, affordable, inexpensive, low cost, low price, mura,
    mumurahin, pinakamura, tipid, matipid, nagtitipid, abot kaya, pang masa, broke,
    petsa de peligro, walang pera, walang budget, wallet friendly, pocket friendly,
    student friendly, presyong estudyante, swak sa bulsa, on a budget, tight budget, low budget,
    small budget, limited budget, student budget, budget friendly, budget is tight,
    wont break the bank, without breaking the bank, easy on the pocket, easy on the wallet`,
  moderate: 'mid range, mid priced, moderate, moderately priced',
  /** Refused, it asks for somewhere cheap. */
  costly: 'expensive, pricey, pricy, mahal, mamahalin, kamahalan',
  fancy: `fine dining, fine dinning, fine dine, sosyal, sosyalin, susyal, shala, fancy, upscale, high end,
    luxury, luxurious, splurge, classy, posh, bougie, bongga, yayamanin, pang mayaman`,

  /** Skipped, so that "ayoko na ng chinese" reads as "ayoko chinese". */
  glue: `a, an, the, of, in, on, nag, any, some, my, our, is, are, be, do, does, too, so, very,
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

export const HOURS_WORDS: Record<HoursWish, string> = {
  always:
    '24 hours, 24 hour, 24 hrs, 24 hr, 24 h, 24 oras, all night, magdamag, madaling araw',
  late: `open late, late night, late dinner, midnight, until late, till late, closes late, hatinggabi`,
  early: 'open early, opens early, early morning',
  now: 'open now, open right now, right now, still open, bukas pa, bukas ngayon',
  today: 'today, tonight, mamaya, ngayon',
  tomorrow: 'tomorrow, tmrw',
  Monday: 'monday, lunes',
  Tuesday: 'tuesday, martes',
  Wednesday: 'wednesday, miyerkules',
  Thursday: 'thursday, huwebes',
  Friday: 'friday, biyernes',
  Saturday: 'saturday, sabado',
  Sunday: 'sunday, linggo',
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
    tita, tito, lola, lolo, kuya, ate, uncle, aunt, auntie, grandma, grandpa, ninong, ninang`,
  2: 'parents, magulang, grandparents',
};
