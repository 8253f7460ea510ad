- category: dal
  meals: lunch, dinner
  portions: katori 150
  saltPercent: 0.65
  foods:
    dal:
      aliases: daal, dhal, toor dal, arhar dal, tuvar dal, yellow dal, plain dal, lentils, lentil curry, cooked dal, paruppu, pappu, दाल, अरहर दाल
      popularity: 3
      recipe: toor 30, masala 22, oil 4
      raw: toor
    rajma:
      aliases: rajma masala, rajma curry, kidney beans, kidney bean curry, राजमा
      popularity: 3
      cuisine: north
      recipe: kidney_beans 33, masala 50, oil 5
      raw: kidney_beans
    chole:
      aliases: chana masala, chhole, chole masala, chana, chickpea curry, kabuli chana, chana curry, छोले, चना मसाला
      popularity: 3
      cuisine: north
      recipe: chickpeas 37, masala 50, oil 6
      raw: chickpeas
