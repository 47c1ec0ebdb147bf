/**
 * Words that ask for nothing we can filter by. Knowing them keeps them from
 * being taken for a restaurant's name, or for a typo ("tapos" is not "tapas").
 */
export const FILLER = `
  restaurant, resto, restawran, eatery, kainan, makakainan, place, spot, joint, venue, lugar,
  food, foods, foodie, food trip, food park, food crawl, pagkain, ulam, cuisine, dish, dishes,
  meal, menu, tasting, set, option, choice, pick, list, listed, style, dining, dine, shop, house,
  lunch, dinner, supper, snack, merienda, meryenda, tanghalian, hapunan, pulutan, drink, rice,
  kanin, bowl, platter, boil, roll, unli, unlimited, eat all you can, all you can eat, ayce,
  takeout, delivery, fried, grilled, roast, sizzling, spicy, maanghang, fresh, hot, cold, sweet,
  raw fish, nuts, peanut, dairy, egg, keto, organic, certified, strictly, diet, friendly, free,

  birthday, bday, kaarawan, anniversary, anniv, monthsary, date, celebration, celebrate, party,
  reunion, despedida, blowout, treat, libre, graduation, grad, wedding, reception, proposal,
  binyag, baptism, debut, christmas, xmas, pasko, valentine, holiday, meeting, meet, meetup,
  catch, hang, hangout, tambay, tambayan, outing, gathering, event, together, business, work,
  office, company, team, building, group, family, fam, pamilya, squad, crew, gang, couple,
  student, study,  laws, visitors, balikbayan, foreigner,
  payday, sweldo, sahod, salu salo, handaan, chinese new year, mothers day, fathers day,

  now, soon, morning, noon, afternoon, evening, midnight, late, early, weekend, weekday, next,
  last, first, time, open, still, again, yesterday, ngayon, kahapon, kagabi, umaga, tanghali,
  hapon, gabi, araw, noche buena,

  good, best, better, great, nice, decent, tasty, yummy, delicious, authentic, legit, real,
  proper, classic, traditional, modern, new, popular, famous, trending, viral, rated, rating,
  review, recommended, hidden gem, hole in the wall, must try, favorite, special, comfort, local,
  cozy, cosy, chill, casual, quiet, romantic, intimate, cute, aesthetic, instagrammable, vibe,
  ambience, ambiance, view, outdoor, indoor, al fresco, aircon, parking, wifi, private, function,
  room, table, seating, reservation, reserve, book, booking, walk, line, queue, traffic, crowded,
  noisy, loud, live, music, pet, dog, big, large, small, quick, fast, light, heavy, simple, fine,
  safe, price, priced, cost, range, worth, value, reasonable, promo, spend, no budget limit,
  any budget, budget is not an issue, budget doesnt matter, kahit mahal, kahit magkano,
  masarap, sarap, pinakamasarap, sulit, solid, maganda, tahimik, maingay, malaki, maliit,
  malinis, maluwag, mabilis, marami, madami, mainit, malamig, sikat, bago, pila, swak, pasok,

  metro manila, kalakhang maynila, metro, ncr, philippines, ph, city, town, area, district,
  village, heights, center, centre, cbd, complex, circle, plaza, mall, shopping, sm, robinsons,
  ayala malls, hotel, branch, street, avenue, ave, road, drive, blvd, boulevard, edsa, mrt, lrt,
  station, north, south, east, west, side, nearby, near me, nearest, close, along, inside,
  within, beside, across, far, here, there, walking distance, malapit, banda, dito, diyan, dyan,
  doon, dun, tabi, loob, paligid, taga, galing, nasa,

  under, below, less, than, max, maximum, up, up to, at most, about, approx, roughly, between,
  tops, limit, cap, only, just, per, head, not more than, no more than, not over, not above,
  nothing over, nothing above, not exceeding, hanggang, lalagpas, lalampas, tig, pababa, tight,
  low, high, ceiling,

  where, what, which, who, when, how, why not, if not, nothing but, not sure, dont mind,
  somewhere, anywhere, something, someone, anyone, everyone, either, both, all, also, else,
  maybe, preferably, prefer, ideally, probably, find, show, give, get, got, go, going, grab,
  take, taking, bring, bringing, try, look, looking, lf, search, need, craving, crave, love,
  suggest, suggestion, recommend, recommendation, reco, recs, idea, help, hungry, mood,
  accommodate, including, can, could, should, would, will, must, was, had, it, this, im, lets,
  us, you, your, they, their, them, he, she, his, her, from, out, as, if, since, because, then,
  kind, type, lot, many, most, super, thanks, thank, hi, hello, hey, yes, allowed,
  saan, san, ano, alin, sino, kahit, basta, tara, kain, kakain, kainin, makakain, gutom, hanap,
  naghahanap, meron, mayroon, ba, bang, wala bang, di ba, kaya, kasi, dahil, kung, kapag, pag,
  tapos, dapat, kailangan, alam, medyo, mas, lahat, buong, iba, halos, puro, siguro, ulit, nga,
  social, started, starved, stared, gallery, monument, passing, teen, tattoo, cape, core, streak,
  burner, making, hall, extensive, shall, picky, malabo, malabong, malamang, tapang,
   eh, ha, ka, mo, kayo, nyo, niyo, amin, akin, kay, ito, yan, yun, salamat, pare, bes, mars`;
