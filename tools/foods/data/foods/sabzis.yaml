- category: sabzi
  meals: lunch, dinner
  portions: katori 120
  saltPercent: 0.8
  foods:
    mixed_veg:
      aliases: sabzi, sabji, subzi, mix veg, mixed vegetables, vegetables, veggies, bhaji, shaak, tarkari, dry sabzi, सब्जी, सब्ज़ी, मिक्स वेज
      popularity: 3
      recipe: vegetables 115, masala 30, oil 6
