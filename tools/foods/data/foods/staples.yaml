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
      aliases: dry poha, rice flakes, flattened rice, beaten rice, chura, chira
      portions: cup 70, handful 20
      recipe: raw_rice 97
      yield: 100
      note: Derived as milled rice with slightly more moisture.

- category: staple
  portions: tsp 4.5, tbsp 13.5
  density: 0.91
  cookingFat: true
  foods:
    oil:
      name: Cooking oil
      aliases: oil, tel, refined oil, sunflower oil, vegetable oil, rice bran oil, soybean oil, तेल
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
