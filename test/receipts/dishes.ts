const list = (text) => text.trim().split(/\s*[,\n]\s*/);

/** Names that hold a number, or one of a till's own words, or something close to one. */
export const MISLEADING_DISHES = list(`
Maya-Maya, Maya-Maya sa Miso, Sinigang na Maya-Maya, Fried Maya Maya, Steamed Maya-Maya, 4 Cheese Pizza, 3 Cheese Lumpia
4 Seasons Juice, 5 Spice Chicken, 7 Up, 7UP, 8 Treasure Rice, 3 Cup Chicken, 100 Plus, 1000 Island Salad, 3 in 1 Coffee
2pc Chicken, 6 pcs Lumpia, 12 oz Ribeye, Combo 2, Set 3, PM1 Paa, C2 Apple, Bilao for 10, Coke 1.5L, Half Chicken 1/2
Chicken Tenders, Tender Beef, Beef Tenderloin Tips, Tater Tots, Salsa, Lime Juice, Grass Jelly, Lemon Grass Tea, Disco Fries
Chang Beer, Cashew Chicken, Service Water, Tea Service, Senior Meal, Promo Bucket, Barkada Promo, Meatball Sub, Tuna Sub
Coke Zero, Sprite Zero, Less Sugar Tea, Total Eclipse Sundae, Grand Platter, Local Beer, Round Steak, Top Round, Table Wine
Date Bar, Food for the Gods, Bar Chow, Sisig To Go, Master Siomai, Tinola, Tinapa, Taho, Tapa, Tocino, Totoy Bibo Meal
Gross Burger, Net Pancake, Charge Up Smoothie, Balance Bowl, Change of Heart, Tipsy Pig Ribs, Sale e Pepe Squid, Cash Cow Burger
`);

export const DISHES = list(`
Sizzling Sisig, Bangus Sisig, Tofu Sisig, Tuna Sisig, Sisig Kapampangan, Crispy Pata, Crispy Tadyang, Crispy Dinuguan, Crispy Ulo
Crispy Hito with Buro at Mustasa, Crispy Kangkong, Crispy Tenga, Kare-Kare, Seafood Kare-Kare, Oxtail Kare-Kare with Bagoong
Crispy Bagnet Kare-Kare Family Size, Sinigang na Hipon, Sinigang na Baboy, Sinigang na Baboy sa Sampalok, Sinigang na Bangus sa Bayabas
Sinigang na Salmon Belly sa Miso, Sinigang na Ulo ng Salmon, Corned Beef Sinigang, Sinampalukang Manok, Tinolang Manok, Tinolang Tahong
Nilagang Baka, Bulalo, Sizzling Bulalo Steak, Kansi, Batchoy, La Paz Batchoy Special, Pancit Molo, Sopas, Lomi, Batangas Lomi Overload
Mami, Beef Pares, Goto, Arroz Caldo, Lugaw, Champorado with Tuyo, Papaitan, Sinanglaw, Binakol, Pochero, Chicken Adobo, Pork Adobo
Adobong Pusit, Adobong Kangkong, Adobo sa Gata, Adobo sa Dilaw, Adobo Flakes, Adobong Puti, Lamb Adobo with Roasted Garlic, Humba
Pata Tim, Paksiw na Lechon, Paksiw na Bangus, Paksiw na Pata, Lechon Kawali, Lechon Manok, Lechon Belly, Cebu Lechon, Lechon Macau
Bagnet, Chicharon Bulaklak, Chicharon, Dinakdakan, Igado, Bopis, Dinuguan at Puto, Binagoongan, Binagoongang Baboy with Talong, Menudo
Afritada, Mechado, Kaldereta, Kalderetang Kambing, Callos, Lengua Estofado, Morcon, Embutido, Hamonado, Bistek Tagalog, Beef Salpicao
Chicken Inasal, Pecho Inasal, Paa Inasal, Isol, Chicken Pastel, Chicken Galantina, Pininyahang Manok, Piyanggang Manok, Tiyula Itum
Beef Kulma, Beef Rendang, Pastil, Satti, Pork Barbecue, Isaw, Betamax, Inihaw na Liempo, Inihaw na Pusit, Inihaw na Panga ng Tuna
Inihaw na Bangus, Grilled Tuna Belly with Ensaladang Talong, Daing na Bangus, Rellenong Bangus, Rellenong Alimasag, Pritong Tilapia
Pinaputok na Tilapia, Escabeche, Sweet and Sour Lapu-Lapu, Steamed Lapu-Lapu in Soy and Ginger, Sarciado, Sinaing na Tulingan, Tawilis
Kinilaw na Tanigue, Kilawin, Sinuglaw, Calamares, Camaron Rebosado, Gambas, Halabos na Hipon, Nilasing na Hipon, Garlic Butter Shrimp
Salted Egg Shrimp Family Platter Special, Sugpo sa Aligue, Alimango sa Gata, Chili Crab, Baked Tahong, Baked Scallops, Talaba, Ukoy
Kuhol sa Gata, Ginataang Kalabasa at Sitaw, Kalabasa at Sitaw sa Gata, Ginataang Langka, Ginataang Puso ng Saging, Gising-Gising, Laing
Bicol Express, Pinangat, Kinunot, Pinakbet, Pinakbet with Bagnet, Dinengdeng, Poqui-Poqui, Chopsuey, Ginisang Monggo, Ampalaya con Carne
Tortang Talong, Ensaladang Mangga, Ensaladang Lato, Pako Salad with Salted Egg, Atchara, Tokwa at Baboy, Lumpiang Shanghai, Lumpiang Ubod
Lumpiang Sariwa, Lumpiang Togue, Dynamite, Cheese Sticks, Kwek-Kwek, Kikiam, Fishball, Empanada, Siopao Asado, Siopao Bola-Bola, Siomai
Hakaw, Pancit Canton, Pancit Bihon, Pancit Palabok, Pancit Malabon, Pancit Habhab, Pancit Luglug, Pancit Batil Patong, Sotanghon Guisado
Bam-i, Miki Bihon, Pinoy Spaghetti, Tapsilog, Tocilog, Longsilog, Bangsilog, Cornsilog, Chicksilog, Vigan Longganisa, Lucban Longganisa
Danggit, Garlic Rice, Plain Rice, Java Rice, Bagoong Rice, Aligue Rice, Tinapa Fried Rice Platter, Binalot, Bringhe, Paella Valenciana
Yang Chow, Puso, Halo-Halo, Halo-Halo Special with Ube Ice Cream, Mais con Yelo, Saba con Yelo, Leche Flan, Turon, Turon a la Mode
Banana Cue, Maruya, Bibingka, Puto Bumbong, Kutsinta, Sapin-Sapin, Biko, Suman at Mangga, Palitaw, Pichi-Pichi, Maja Blanca, Espasol
Cassava Cake, Ube Halaya, Buko Pandan, Buko Pie, Sans Rival, Silvanas, Brazo de Mercedes, Mango Float, Ginataang Bilo-Bilo, Binignit
Ensaymada, Pandesal, Pan de Coco, Piaya, Sorbetes, Buko Juice, Mango Shake, Green Mango Shake, Watermelon Shake, Calamansi Juice
Dalandan Juice, Sago at Gulaman, Salabat, Tsokolate, Kapeng Barako, Americano, Iced Tea, Bottomless Iced Tea, House Blend Iced Tea Pitcher
San Mig Light, Pale Pilsen, Red Horse, Lambanog, Royal, Sarsi, Bottled Water, Gyoza 6pcs, Tonkotsu Ramen, Salmon Sashimi, Ebi Tempura
Truffle Pasta, Caesar Salad, Slow Roasted Beef Belly and Mushroom Gravy, Buttered Chicken (Whole), Fried Chicken (Half), Samgyupsal
Boodle Feast Seafood Platter Good for Sharing, Sizzling Boneless Bangus Belly Steak, Crispy Fried Pork Knuckle Family Platter
`);
