import type { Cuisine } from '../../cuisines';
import type { Diet } from '../../diets';
import type { Venue } from '../../restaurant';

/** Other names for a cuisine, besides its label. */
export const CUISINE_WORDS: Partial<Record<Cuisine, string>> = {
  filipino: `pinoy, pilipino, filipina, philippine, lutong bahay, local food, kapampangan, ilocano,
    ilonggo, bicolano, cebuano, bisaya`,
  japanese: 'jap, japan, jpn, hapon food, pagkaing hapon, lutong hapon',
  korean: 'korea, koreano, k food',
  chinese: `china, tsino, chinoy, tsinoy, intsik, cantonese, sichuan, szechuan, hunan,
    hokkien, shanghainese, hong kong`,
  italian: 'italy, italiano, italiana, trattoria, osteria, ristorante',
  american: 'western, cajun',
  cafe: 'coffee shop, coffee house, kapihan, kapehan',
  steakhouse: 'steak house, stake house, chop house',
  spanish: 'spain, espanol, kastila, basque',
  thai: 'thailand',
  vietnamese: 'viet, vietnam',
  indian: 'india, punjabi, south indian, north indian, pakistani',
  mexican: 'mexico, mex, tex mex, taqueria',
  french: 'france, brasserie',
  'middle-eastern': `middle east, arab, arabic, arabian, persian, iranian, lebanese,
    turkish, israeli, palestinian, moroccan`,
  taiwanese: 'taiwan',
  singaporean: 'singapore, peranakan',
  malaysian: 'malaysia',
  indonesian: 'indonesia, indo, balinese',
  'latin-american':
    'latin, south american, peruvian, brazilian, argentinian, cuban',
  asian: 'oriental, pan asian, southeast asian',
  european: 'german, swiss, british, portuguese, continental',
};

export const DISHES: Partial<Record<Cuisine, string>> = {
  filipino: `sisig, adobo, sinigang, kare kare, lechon, litson, lechon kawali, lechon manok,
    crispy pata, bulalo, inasal, silog, tapsilog, tapsi, tapa, longsilog, tocilog, longganisa,
    pancit, pansit, pancit malabon, pancit canton, panciteria, palabok, lumpia, pares, lugaw,
    goto, arroz caldo, batchoy, lomi, dinuguan, bicol express, laing, pinakbet, kaldereta,
    tinola, nilaga, bagnet, liempo, kinilaw, kansi, bistek, isaw, boodle, boodle fight,
    kamayan, halo halo, bibingka, puto bumbong, kakanin, carinderia, karinderya, turo turo`,
  japanese: `ramen, sushi, sashimi, maki, temaki, nigiri, chirashi, tempura, katsu, tonkatsu,
    katsudon, tonkotsu, udon, soba, yakisoba, yakitori, yakiniku, izakaya, omakase, kaiseki,
    teppanyaki, teriyaki, takoyaki, okonomiyaki, sukiyaki, donburi, gyudon, gyoza, bento,
    karaage, tsukemen, tantanmen, unagi, robata, onigiri, shabu shabu, shabu, tendon, kushiyaki`,
  korean: `samgyup, samgyupsal, samgyeopsal, samgyeop, samgyop, samgy, samg, sangyup, k bbq,
    bibimbap, bulgogi, kimchi, kimbap, gimbap, galbi, japchae, tteokbokki, topokki, jjigae,
    budae jjigae, jjajangmyeon, jjampong, ramyeon, ramyun, chimaek, soju, bingsu`,
  chinese: `dim sum, yum cha, dumpling, siomai, siopao, hakaw, xiao long bao, xlb, wonton,
    peking duck, roast duck, char siu, congee, lauriat, hot pot, malatang, mapo tofu,
    chow mein, yang chow, lamian, hand pulled noodles, mami`,
  italian: `pasta, pizza, pizzeria, spaghetti, carbonara, lasagna, risotto, gnocchi, ravioli,
    bolognese, pesto, osso buco, cacio e pepe, tiramisu`,
  american: 'burger, burgers, hamburger, cheeseburger, hot dog, mac and cheese',
  cafe: `coffee, kape, espresso, latte, spanish latte, cappuccino, americano, matcha,
    milk tea, bubble tea, boba`,
  steakhouse:
    'steak, rib eye, prime rib, porterhouse, tomahawk, t bone, sirloin',
  spanish:
    'tapas, paella, cochinillo, jamon, gambas, pintxos, callos, sangria, churros',
  thai: 'pad thai, tom yum, tom yam, green curry, som tam, khao soi, mango sticky rice',
  vietnamese: 'pho, banh mi, bun cha, banh xeo, bun bo hue',
  indian: `curry, biryani, naan, tandoori, tikka, masala, butter chicken, samosa, dosa,
    paneer, thali, vindaloo`,
  mexican:
    'taco, tacos, burrito, quesadilla, nachos, birria, fajita, enchilada',
  french:
    'escargot, duck confit, foie gras, coq au vin, steak frites, ratatouille',
  'middle-eastern':
    'shawarma, kebab, kabab, hummus, falafel, mezze, doner, shakshuka',
  chicken: 'chicken, manok, fried chicken, wings, buffalo wings',
  barbecue: 'barbecue, barbeque, bbq, inihaw, ihaw, ihaw ihaw, ribs, brisket',
  dessert: `dessert, panghimagas, sweets, cake, cheesecake, ice cream, gelato, donut,
    doughnut, pastry, pastries`,
  singaporean:
    'laksa, hainanese, hainanese chicken, chili crab, kaya toast, bak kut teh',
  malaysian: 'nasi lemak, roti canai',
  indonesian: 'nasi goreng, mie goreng, rendang',
  greek: 'gyro, souvlaki, moussaka',
};

/** These filter nothing out, but a place known for one comes first. Each has its other names. */
export const HINTS = {
  unli: 'unlimited',
  breakfast: 'almusal, agahan',
  noodles: 'noodle',
  soup: 'sabaw',
  beef: 'baka',
  grill: 'grilled',
  'french fries': 'fries',
  bakery: 'bakeshop',
};

export const PLAIN_HINTS = `brunch, salad, sandwich, pancake, waffle, crepe, french toast, lamb, kambing,
  wagyu, duck, tea, beer, wine, bistro, diner, fusion`;

export const BUFFET_WORDS =
  'buffet, eat all you can, all you can eat, all you can, ayce';

export const DIET_WORDS: Partial<Record<Diet, string>> = {
  vegetarian:
    'vegetarian, veg, vege, veggie, meatless, meat free, gulay lang, puro gulay',
  vegan: 'vegan, plant based',
  halal: 'halal, muslim, moslem',
  'gluten-free':
    'gluten free, celiac, coeliac, wheat free, gf options, gf menu, gf friendly',
  'no-pork': 'nopork, pork free, porkless',
  'no-seafood': 'seafood free, shellfish free',
};

export const INGREDIENTS: Partial<Record<Diet, string>> = {
  vegetarian: 'meat, karne',
  'gluten-free': 'gluten, wheat',
  'no-pork': 'pork, baboy, karneng baboy, pig, lard, bacon',
  'no-seafood': `seafood, sea food, shell fish, fish, isda, shrimp, prawn, hipon, sugpo, crab, alimango,
    alimasag, lobster, oyster, talaba, mussel, tahong, scallop, squid, pusit, lamang dagat,
    pagkaing dagat, dampa, paluto`,
};

export const VENUE_WORDS: Partial<Record<Venue, string>> = {
  'fast-food': 'fast food, food court',
  bar: 'bar, pub, gastropub, resto bar, speakeasy, inuman, cocktail',
};
