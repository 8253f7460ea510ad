- category: staple
  portions: cup 110, tbsp 8
  foods:
    atta:
      name: Whole wheat flour
      aliases: atta, aata, wheat flour, gehun ka atta, chakki atta, flour, आटा
      popularity: 2
      usda: 20080
      contains: gluten, grain
    maida:
      aliases: refined flour, all purpose flour, plain flour, white flour, मैदा
      popularity: 2
      usda: 20481
      contains: gluten, grain
    besan:
      aliases: gram flour, chickpea flour, kadalai maavu, बेसन
      popularity: 2
      portions: cup 85, tbsp 7
      usda: 16157
      contains: pulse
    suji:
      aliases: sooji, rava, rawa, semolina, सूजी, रवा
      popularity: 2
      portions: cup 140, tbsp 11
      usda: 20466
      usdaFallback: 20481
      contains: gluten, grain
    rice_flour:
      aliases: chawal ka atta, चावल का आटा
      portions: cup 130, tbsp 10
      usda: 20061
      contains: rice, grain
    cornflour:
      aliases: corn flour, cornstarch, corn starch
      portions: tbsp 8
      usda: 20027
      contains: grain
    jowar_flour:
      aliases: jowar atta, jowar, sorghum, sorghum flour, ज्वार
      usda: 20648
      contains: grain
    bajra_flour:
      aliases: bajra atta, bajra, pearl millet, kambu, बाजरा
      usda: 20031
      usdaFallback: 20647
      contains: grain
      note: The USDA row is proso millet, the closest listed grain.
    ragi_flour:
      aliases: ragi, ragi atta, nachni, finger millet, mandua, रागी
      recipe: raw_millet 62, millet_starch 25, millet_bran 7
      yield: 103
      derivation: Derived as millet with added starch and bran, because ragi has less protein and fat and more fiber.
    makki_atta:
      aliases: maize flour, cornmeal, मक्की का आटा
      usda: 20016
      contains: grain
    kuttu_atta:
      aliases: buckwheat flour, kuttu, कुट्टू का आटा
      usda: 20011
    rajgira:
      aliases: amaranth, rajgira atta, amaranth flour, ramdana, राजगिरा
      usda: 20001
    sattu:
      aliases: sattu powder, chana sattu, roasted gram flour, सत्तू
      popularity: 2
      portions: tbsp 10, cup 95, glass 30
      recipe: chickpeas 105
      yield: 100
      derivation: Derived as chickpeas less the water lost in roasting.
    breadcrumbs:
      aliases: bread crumbs
      portions: tbsp 8
      usda: 18079
      contains: gluten, grain
    oat_bran:
      portions: tbsp 6
      usda: 20033
      contains: grain
      energyAdjustment: -50
    wheat_bran:
      aliases: chokar
      portions: tbsp 4
      usda: 20077
      contains: gluten, grain
    soy_flour:
      aliases: soya atta
      usda: 16115
      contains: soy, pulse
    almond_flour:
      portions: cup 85, tbsp 7
      usda: 12062
      contains: treeNut
    idli_batter:
      aliases: dosa batter
      cuisine: south
      portions: cup 200, ladle 60
      recipe: dosa_grains 68, salt 1.4

- category: staple
  portions: cup 165, tbsp 12, handful 35
  foods:
    raw_rice:
      aliases: uncooked rice, dry rice, raw basmati rice, kacha chawal, कच्चा चावल
      popularity: 2
      portions: cup 160, tbsp 12, handful 35
      usda: 20444
      contains: rice, grain
    toor:
      name: Raw toor dal
      aliases: raw dal, uncooked dal, raw arhar dal, pigeon peas, कच्ची दाल
      popularity: 2
      usda: 16101
      usdaFallback: 16069
      contains: pulse
    moong:
      name: Raw moong dal
      aliases: uncooked moong dal, raw green gram, raw moong, raw mung beans
      popularity: 2
      usda: 16080
      contains: pulse
    urad:
      name: Raw urad dal
      aliases: uncooked urad dal, black gram, ulundu
      usda: 16083
      usdaFallback: 16069
      contains: pulse
    split_chana:
      name: Raw chana dal
      aliases: uncooked chana dal, split bengal gram
      usda: 16056
      contains: pulse
    chickpeas:
      name: Raw chickpeas
      aliases: dry chickpeas, raw chana, raw kabuli chana, raw kala chana
      usda: 16056
      contains: pulse
    kidney_beans:
      name: Raw rajma
      aliases: dry rajma, raw kidney beans
      usda: 16032
      contains: pulse
    raw_poha:
      aliases: dry poha, rice flakes, flattened rice, beaten rice, chura, chira, aval
      portions: cup 70, handful 20
      recipe: raw_rice 97
      yield: 100
      derivation: Derived as milled rice with slightly more moisture.
    raw_brown_rice:
      aliases: uncooked brown rice, raw red rice
      usda: 20036
      contains: rice, grain
    raw_millet:
      aliases: uncooked millet
      usda: 20031
      usdaFallback: 20647
      contains: grain
    raw_quinoa:
      aliases: uncooked quinoa
      usda: 20035
      usdaFallback: 20137
    raw_dalia:
      aliases: broken wheat, cracked wheat, uncooked dalia, bulgur
      portions: cup 120
      usda: 20012
      contains: gluten, grain
    raw_vermicelli:
      aliases: dry vermicelli, uncooked sevai
      portions: cup 70
      usda: 20420
      contains: gluten, grain
    raw_pasta:
      aliases: dry pasta, uncooked pasta, raw macaroni
      portions: cup 85
      usda: 20420
      contains: gluten, grain
    raw_noodles:
      aliases: dry noodles, uncooked noodles
      portions: serving 75
      usda: 20420
      contains: gluten, grain
    sabudana:
      name: Raw sabudana
      aliases: sago, tapioca pearls, javvarisi
      portions: cup 130
      usda: 20068
      contains: rootVegetable
    masoor:
      name: Raw masoor dal
      aliases: uncooked masoor dal, raw lentils, raw red lentils
      usda: 16069
      contains: pulse
    cowpeas:
      name: Raw lobia
      aliases: dry lobia, raw black eyed peas
      usda: 16062
      contains: pulse
    moth_beans:
      name: Raw moth beans
      aliases: raw matki
      usda: 16078
      usdaFallback: 16080
      contains: pulse
    dried_peas:
      aliases: dry vatana, safed matar, white peas
      usda: 16085
      contains: pulse
    soybeans:
      name: Raw soybeans
      aliases: dry soybeans
      usda: 16108
      contains: soy, pulse
    barley:
      name: Raw barley
      aliases: barley, jau, pearl barley, जौ
      usda: 20005
      contains: gluten, grain

- category: staple
  portions: tsp 4.5, tbsp 13.5
  density: 0.91
  cookingFat: true
  foods:
    oil:
      name: Cooking oil
      aliases: oil, tel, refined oil, sunflower oil, vegetable oil, rice bran oil, soybean oil, तेल, palm oil
      popularity: 3
      usda: 04506
    ghee:
      aliases: desi ghee, cow ghee, clarified butter, nei, neyyi, tuppa, toop, घी
      popularity: 3
      usda: 01003
      contains: dairy
    mustard_oil:
      aliases: sarson ka tel, सरसों का तेल
      popularity: 2
      usda: 04583
    coconut_oil:
      aliases: nariyal tel, velichenna, नारियल तेल
      popularity: 2
      usda: 04047
    butter:
      aliases: makhan, amul butter, salted butter, maska, मक्खन, बटर
      popularity: 3
      portions: tsp 5, tbsp 14, piece 10
      usda: 01001
      contains: dairy
    olive_oil:
      aliases: extra virgin olive oil, जैतून का तेल
      popularity: 2
      usda: 04053
    groundnut_oil:
      aliases: peanut oil, moongfali tel
      usda: 04042
      contains: peanut
    sesame_oil:
      aliases: gingelly oil, til ka tel, nallennai
      usda: 04058
      contains: sesame
    white_butter:
      aliases: unsalted butter, safed makhan, loni, benne, सफेद मक्खन
      portions: tsp 5, tbsp 14
      usda: 01145
      contains: dairy
    vanaspati:
      aliases: dalda, shortening, margarine
      usda: 04031

- category: staple
  portions: tbsp 15
  ingredientOnly: true
  foods:
    frying_oil:
      name: Oil absorbed in frying
      usda: 04506
      contains: deepFried
    whey:
      name: Whey, drained off
      usda: 01112
      contains: dairy
    millet_starch:
      name: Starch
      usda: 20027
      contains: grain
    millet_bran:
      name: Bran
      usda: 20015
      contains: grain
    molasses:
      usda: 19304
      contains: addedSugar
    lean_goat:
      name: Lean goat meat
      usda: 17168
      contains: mutton
    lamb_fat:
      name: Mutton fat
      usda: 17005
      contains: mutton
    lotus_seeds:
      name: Lotus seed
      usda: 12013
      usdaFallback: 20061
    seed_starch:
      name: Plain starch
      usda: 20027
    palm_oil:
      name: Palm fat
      usda: 04055
    light_cream:
      usda: 01050
      contains: dairy
    raw_brain:
      name: Goat or lamb brain
      usda: 17185
      contains: mutton

- category: staple
  meals: breakfast
  portions: serving 40, cup 70, tbsp 6, scoop 30, katori 50, bowl 50
  foods:
    rolled_oats:
      name: Dry oats
      aliases: rolled oats, dry oats, uncooked oats, instant oats, quaker oats, steel cut oats, oats, raw oats, ओट्स
      popularity: 2
      portions: serving 40, cup 70, tbsp 6, scoop 30, katori 25, bowl 40
      usda: 08120
      contains: grain

- category: staple
  portions: serving 30, katori 45, piece 1.5
  foods:
    soya_chunks:
      name: Dry soya chunks
      aliases: soya chunks, soy chunks, raw soya chunks, nutrela, meal maker, soya nuggets, soya badi, soya granules, सोया चंक्स, सोया बड़ी
      popularity: 2
      usda: 16117
      contains: soy, pulse

- category: staple
  portions: serving 100, piece 50
  foods:
    raw_chicken:
      aliases: uncooked chicken, raw skinless chicken, raw boneless chicken, कच्चा चिकन
      popularity: 2
      usda: 05011
      contains: chicken
    raw_chicken_breast:
      aliases: uncooked chicken breast
      popularity: 2
      portions: serving 100, piece 170
      usda: 05062
      contains: chicken
    raw_chicken_thigh:
      aliases: uncooked chicken thigh
      portions: serving 100, piece 90
      usda: 05096
      contains: chicken
    raw_chicken_with_skin:
      usda: 05006
      contains: chicken
    raw_mutton:
      aliases: raw goat meat, uncooked mutton, raw lamb
      recipe: lean_goat 90, lamb_fat 10
      derivation: Derived as lean goat with the fat of a curry cut.
    raw_keema:
      aliases: raw mince, raw minced meat
      recipe: lean_goat 86, lamb_fat 14
      derivation: Derived as lean goat with the fat of a butcher's mince.
    raw_beef:
      aliases: uncooked beef
      usda: 23562
      contains: beef
    raw_pork:
      aliases: uncooked pork
      usda: 10070
      contains: pork
    raw_liver:
      aliases: raw chicken liver
      usda: 05027
      contains: chicken
    raw_fish:
      aliases: raw rohu, raw katla, uncooked fish, raw carp
      portions: serving 100, piece 80
      usda: 15008
      contains: fish
    raw_seer_fish:
      aliases: raw surmai, raw kingfish
      portions: serving 100, piece 90
      usda: 15051
      contains: fish
    raw_pomfret:
      portions: serving 100, piece 130
      usda: 15007
      contains: fish
    raw_mackerel:
      aliases: raw bangda
      portions: serving 100, piece 90
      usda: 15050
      contains: fish
    raw_hilsa:
      aliases: raw ilish
      portions: serving 100, piece 80
      usda: 15094
      contains: fish
    raw_anchovies:
      aliases: raw nethili
      portions: serving 100
      usda: 15001
      contains: fish
    raw_basa:
      aliases: raw catfish
      portions: serving 100, piece 120
      usda: 15234
      contains: fish
    raw_prawns:
      aliases: raw shrimp, uncooked prawns
      portions: serving 100, piece 10
      usda: 15270
      contains: shellfish
    raw_crab_meat:
      portions: serving 100
      usda: 15139
      contains: shellfish
    raw_squid:
      portions: serving 100
      usda: 15175
      contains: shellfish
    raw_clams:
      aliases: raw mussels
      portions: serving 100
      usda: 15157
      contains: shellfish
    dried_fish:
      aliases: dry fish, karuvadu, sukhi machli, shutki
      portions: serving 20
      usda: 15018
      contains: fish
    raw_duck:
      usda: 05141
      contains: chicken

- category: staple
  meals: lunch, snack
  portions: katori 105
  foods:
    boiled_chana:
      aliases: boiled chickpeas, chickpeas, boiled kala chana, boiled chole, ubla chana, उबले चने
      popularity: 2
      usda: 16057
      contains: pulse
      raw: chickpeas
    soaked_chana:
      aliases: bhige chane, sprouted chana, soaked chickpeas, भीगे चने
      portions: handful 35
      recipe: chickpeas 18
    boiled_rajma:
      aliases: boiled kidney beans
      portions: katori 112
      usda: 16033
      contains: pulse
      raw: kidney_beans
    boiled_moong:
      aliases: boiled green gram
      portions: katori 128
      usda: 16081
      contains: pulse
      raw: moong
    boiled_soya_chunks:
      aliases: cooked soya chunks
      portions: katori 100
      recipe: soya_chunks 33
      raw: soya_chunks
    edamame:
      cuisine: foreign
      portions: katori 100
      usda: 11212
      contains: soy, pulse
    tempeh:
      cuisine: foreign
      portions: serving 100
      usda: 16114
      contains: soy, pulse
    quinoa:
      name: Cooked quinoa
      aliases: quinoa
      popularity: 2
      cuisine: foreign
      portions: katori 118
      usda: 20137
      raw: raw_quinoa
    boiled_pasta:
      aliases: plain pasta, cooked pasta, boiled noodles
      cuisine: foreign
      portions: katori 90
      usda: 20521
      contains: gluten, grain
      raw: raw_pasta
