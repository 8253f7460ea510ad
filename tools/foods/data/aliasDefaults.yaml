# An alias that several foods list resolves to the food named here.
bajji: mirchi_bajji
bhaji: mixed_veg
biryani: biryani
bourbon: cream_biscuit
chana: chole
chips: potato_chips
dalia: vegetable_dalia
keema: keema
korma: veg_kurma
lime juice: nimbu_pani
mojito: virgin_mojito
oats: rolled_oats
pongal: pongal
saag: saag
sevai: seviyan_kheer
vada: medu_vada
vadai: medu_vada
