# Foods that guidance keywords and exclusions name. The meal parser finds every other food.
rice: chawal, chaval, bhaat
roti: rotis, rotiyan, rotiya, chapati, chapatis, chapathi, chappati, phulka, phulkas
wheat: gehu, gehun
flour: atta, aata
millet: millets, मिलेट
bajra: bajre
bread: ब्रेड
oats: ओट्स
dal: daal, dals, dhal, lentil, lentils, pulses, legumes
sprout: sprouts, ankurit, sprouted
soy: soya, soyabean, soybean, soybeans, nutrela, सोयाबीन
milk: doodh, dudh
curd: dahi, yogurt, yoghurt
buttermilk: chaas, chhaas, chaach, chhachh, mattha
paneer: panir
ghee: घी
oil: tel, oils
egg: eggs, anda, ande, andey, ando, anday
yolk: yolks, zardi, peela hissa
chicken: murga, murgi, चिकन
fish: machli, machhli, macchi
meat: gosht, maas, मीट, मांस
potato: potatoes, aloo, alu
onion: onions, pyaz, pyaaz, kanda
garlic: lehsun, lahsun
ginger: adrak
turmeric: haldi
jeera: cumin, zeera
cinnamon: dalchini
lemon: nimbu, neembu, नींबू, lime
honey: shahad, shehad
jaggery: gur, gud, gudh
vinegar: sirka
fruit: fruits, fal, phal, falon
banana: bananas, kela, kele
mango: mangoes, mangos, aam
apple: apples, seb
vegetable: vegetables, veggies, sabziyan, sabjiya, sabzi, sabji
nut: nuts, meva, mewa
almond: almonds, badam
walnut: walnuts, akhrot
cashew: cashews, kaju
peanut: peanuts, groundnut, groundnuts, moongfali, mungfali, मूंगफली
flax: alsi, flaxseed, flaxseeds
tea: chai, chay, chaay, टी
coffee: कॉफी
green: ग्रीन
juice: juices, जूस
alcohol: daru, daaru, sharab, booze, liquor, alcoholic
whisky: whiskey, scotch
pickle: achar, achaar, pickles
whey: whey protein, protein powder, protein powders, whey protein powder, व्हे, व्हे प्रोटीन, प्रोटीन पाउडर
creatine: क्रिएटिन
creatinine: creatinin
spinach: palak
okra: bhindi, ladyfinger, lady finger
cauliflower: gobi, gobhi
brinjal: baingan, eggplant
mushroom: mushrooms
tomato: tomatoes, tamatar
cucumber: kheera, khira
