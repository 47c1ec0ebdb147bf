/**
 * Well-known restaurants whose names hold, or look like, a dish, a place or a
 * number. The bundled catalogue's names are added to these.
 */
export const WELL_KNOWN_NAMES = `
  8 cuts, 8 cuts burger, 24 chicken, 19 east, angels burger, angels pizza, bacolod chicken inasal,
  bar pintxos, baliwag lechon manok, barrio fiesta, bonchon chicken, bos coffee, brothers burger,
  buffalo wild wings, buffet 101, burger king, burger machine, cafe adriatico, cafe breton,
  cafe france, cafe ilang ilang, cafe juanita, cafe mary grace, cafe mediterranean, cafe via mare,
  chooks to go, coco ichibanya, coffee bean, coffee bean and tea leaf, coffee project,
  dimsum break, dimsum treats, din tai fung, dunkin donuts, french baker, goto king,
  hokkaido ramen santouka, house of wagyu, ippudo ramen, italiannis, j co donuts, katsu sora,
  kenny rogers, king chef, king sisig, kuya j, little india, lugang cafe, lydias lechon, mama lous,
  mang inasal, mango tree, manila hotel, manila peninsula, marugame udon, mary grace cafe,
  master siomai, maxs, mendokoro ramenba, mexicali, minute burger, mister donut, mister kabab,
  north park, old spaghetti house, outback steakhouse, pan de manila, pancake house,
  panda express, paris baguette, pepper lunch, persia grill, pho 24, pho bac, pho hoa,
  pickup coffee, pizza hut, potato corner, ramen kuroda, ramen nagi, ramen yushoken, red crab,
  ricos lechon, romantic baboy, romulo cafe, samgyupsalamat, seafood island, seattles best,
  shake shack, siomai house, sisig hooray, sisig society, soban k town grill, sushi nori,
  taco bell, tapa king, teriyaki boy, tgi fridays, tim ho wan, tokyo bubble tea, tokyo tokyo,
  turks shawarma, wildflour cafe, wolfgangs steakhouse, yabu house of katsu, yakiniku like,
  yellow cab, zarks burgers, zus coffee`;
