# Ingredient mixes that recipes share, as parts by raw weight. A mix is not a food.
spices: coriander_powder 4, chilli_powder 2, cumin 2, turmeric 2
ginger_garlic: ginger 1, garlic 1
masala: onion 48, tomato 43, ginger_garlic 5, spices 4
tempering: mustard_seeds 2, urad 2, split_chana 1, green_chilli 2
vegetables: carrot 25, french_beans 25, peas 20, cauliflower 15, potato 15
stir_fry: cabbage 35, carrot 20, capsicum 20, onion 22, garlic 3
makhani: tomato 57, onion 14, cream 15, cashews 7, ginger_garlic 3, spices 2, sugar 2
korma: onion 45, curd 28, cashews 12, cream 9, ginger_garlic 4, spices 2
coconut_masala: onion 40, coconut 30, tomato 20, ginger_garlic 5, spices 5
marinade: curd 75, ginger_garlic 11, spices 8, lemon_juice 6
chilli_base: onion 36, capsicum 32, soy_sauce 8, ketchup 10, ginger_garlic 8, cornflour 6
coating: maida 1, cornflour 1
nuts: cashews 2, almonds 2, pistachios 1
dosa_grains: raw_rice 3, urad 1
chutneys: tamarind_chutney 3, green_chutney 2
raw_salad: cucumber 4, tomato 3, onion 3
white_sauce: milk 86, butter 7, maida 7
pizza_dough: maida 93, oil 4, sugar 3
