/** Words that ask for nothing, and so go unmentioned. */
export const FILLER = `
  restaurant, resto, restawran, eatery, eateries, kainan, makakainan, place, spot, joint, venue,
  lugar, food, foods, foodie, food trip, food crawl, pagkain, ulam, cuisine, dish, dishes, meal,
  menu, option, choice, pick, list, listed, style, dining, dine, dine out, eat out, shop, house,
  lunch, dinner, supper, tanghalian, hapunan, certified, strictly, diet, table,

  good, best, better, great, nice, decent, tasty, yummy, delicious, authentic, legit, real, proper,
  perfect, ideal, preferred, favorite, fave, welcome, alright, convenient, closest, easiest,
  rated, rating, review, recommended, must try, price, priced, cost, range, spend, masarap, sarap,
  pinakamasarap, solid, swak, pasok, now, soon, time, open, still, again,

  no budget limit, any budget, budget is not an issue, budget doesnt matter, money is no object,
  kahit mahal, kahit magkano, why not, if not, nothing but, not sure, dont mind, wouldnt mind,
  dont know, no idea, no preference, not picky, cant decide, cant go wrong, cant get enough,
  cant wait, cant say no, nothing beats, nothing like, no problem, never tried, never had,
  havent tried, havent had, not bad, wala bang, di ba, di ko alam, hindi ko alam, di maselan,

  metro manila, kalakhang maynila, metro, ncr, philippines, ph, city, town, area, district,
  village, heights, center, centre, cbd, complex, branch, street, avenue, ave, road, blvd,
  boulevard, side, close, along, inside, within, beside, across, here, there, walking distance,
  malapit, banda, dito, diyan, dyan, doon, dun, tabi, loob, paligid, nasa,

  under, below, less, than, max, maximum, up, up to, at most, about, approx, roughly, between,
  tops, limit, cap, only, just, per, head, not more than, no more than, not over, not above,
  nothing over, nothing above, not exceeding, hanggang, lalagpas, lalampas, tig, pababa, ceiling,

  where, what, whats, which, who, when, how, somewhere, anywhere, something, someone, anyone,
  everyone, either, both, all, also, else, maybe, preferably, ideally, probably, find, show, give,
  got, grab, take, taking, bring, bringing, look, looking, lf, search, need, suggest, suggestion,
  recommend, recommendation, reco, recs, idea, help, hungry, mood, accommodate, including, can,
  could, should, would, will, must, was, it, its, thats, this, im, ive, weve, lets, us, you, your, they,
  their, them, he, she, his, her, out, as, if, since, because, then, kind, lot, many, most, super,
  coming, staying, thanks, thank, hi, hello, hey, yes, allowed,
  saan, san, ano, alin, sino, kahit, basta, tara, kain, kakain, kainin, makakain, gutom, hanap,
  naghahanap, meron, mayroon, ba, bang, kaya, kasi, dahil, kung, kapag, pag, tapos, dapat,
  kailangan, alam, medyo, mas, lahat, buong, iba, halos, siguro, malamang, ulit, nga, eh, ha, ka,
  mo, kayo, nyo, niyo, amin, akin, kay, ito, yan, yun, salamat, pare, bes, mars`;

/** Things that people ask for and our catalogue does not record. They are named as not used. */
export const WISHES = `
  birthday, bday, kaarawan, anniversary, anniv, monthsary, date, celebration, celebrate, party,
  reunion, despedida, blowout, treat, libre, graduation, grad, wedding, reception, proposal,
  pamamanhikan, binyag, baptism, debut, christmas, xmas, pasko, valentine, holiday, meeting, meet,
  meetup, hangout, tambay, tambayan, chikahan, kwentuhan, outing, gathering, event, business, work,
  office, company, team, group, family, fam, pamilya, squad, crew, couple, student, study, in laws,
  visitors, tourist, expat, balikbayan, foreigner, payday, sweldo, sahod, salu salo, handaan,
  chinese new year, mothers day, fathers day, noche buena, korean drama,

  snack, merienda, meryenda, pulutan, drink, inom, rice, kanin, bowl, platter, boil, roll, tasting,
  set, takeout, delivery, fried, roast, sizzling, spicy, maanghang, fresh, hot, cold, sweet, raw,
  raw fish, nuts, nut, peanut, mani, dairy, lactose, egg, keto, organic, healthy, friendly, free,
  pescatarian, kosher, msg, food park,

  classic, traditional, old school, modern, new, popular, famous, trending, viral, hidden gem,
  hole in the wall, special, comfort, local, homegrown, cozy, cosy, chill, casual, quiet, romantic,
  intimate, cute, aesthetic, instagrammable, ig worthy, vibe, ambience, ambiance, view, overlooking,
  rooftop, garden, outdoor, indoor, al fresco, aircon, parking, wifi, corkage, videoke, karaoke,
  private, function, room, seating, reservation, reserve, book, booking, line, queue, traffic,
  crowded, noisy, loud, live, music, pet, dog, pwd, big, large, small, quick, fast, light, heavy,
  simple, fine, safe, worth, value, reasonable, promo, sulit, maganda, tahimik, maingay, malaki,
  maliit, malinis, maluwag, mabilis, matao, marami, madami, mainit, malamig, malabo, sikat, bago, pila,

  mall, shopping, sm, robinsons, ayala malls, plaza, circle, hotel, edsa, mrt, lrt, station, north,
  south, east, west, far`;

/** Not used either, and the number after one is no party size. */
export const DATES = `
  jan, january, feb, february, mar, march, apr, april, jun, june, jul, july, aug, august, sep,
  sept, september, oct, october, nov, november, dec, december, mon, tue, wed, thu, thur, fri, sat,
  sun, weekend, weekday, morning, noon, afternoon, evening, night, later, bukas, umaga, tanghali,
  hapon, gabi`;
