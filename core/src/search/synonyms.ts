import { splitList } from './wordList';

/**
 * Words that replace each other inside a dish name, so that "spinach paratha" finds palak paratha
 * without an alias for every combination.
 */
const SYNONYM_GROUPS = splitList(`
  potato aloo alu batata urulai, spinach palak, cauliflower gobi gobhi, pea matar mutter,
  okra bhindi bhendi vendakkai bendakaya ladyfinger, fenugreek methi, radish mooli, carrot gajar,
  brinjal eggplant aubergine baingan begun vankaya kathirikai vangi, onion pyaz pyaaz kanda,
  tomato tamatar thakkali, cucumber kheera kakdi, pumpkin kaddu, lauki dudhi ghiya,
  beet beetroot chukandar, garlic lehsun lahsun lasooni, ginger adrak, mint pudina,
  coriander dhania cilantro, cumin jeera, turmeric haldi, chilli chili mirchi mirch,
  tamarind imli, lemon lime nimbu, coconut nariyal thengai, mango aam, banana kela,
  apple seb, pomegranate anar, orange santra, watermelon tarbooz, sugarcane ganna,
  almond badam, cashew kaju, pistachio pista, peanut groundnut moongphali palli,
  sesame til, date khajur, fig anjeer, saffron kesar, jaggery gur gud, corn makki makai,
  chicken chikan murg murgh murgi kozhi kodi koli chkn, mutton matan gosht goat lamb mangsho,
  fish machli machhli machhali macher machh mach maach meen chepa, prawn shrimp jhinga chingri chemmeen royyala,
  egg anda ande mutta muttai dim dimer guddu, curd dahi yogurt yoghurt thayir perugu mosaru,
  milk doodh, water pani paani, butter makhan, rice chawal bhat bhaat sadam annam, tea chai, coffee kaapi,
  roti chapati phulka, dal lentil pappu paruppu, toor arhar tur tuvar, moong mung,
  chickpea chana chole, semolina sooji suji rava, wheat atta, ragi nachni, sago sabudana,
  vermicelli semiya seviyan, soy soya, veg vegetable veggie vegetarian, mix mixed,
  sabzi sabji subzi bhaji shaak tarkari palya poriyal, curry gravy masala jhol salan kura, fry fried,
  roast roasted, steam steamed, boil boiled ubla uble, grill grilled, pickle achar,
  shake milkshake, biscuit cookie, roll wrap frankie, pakora pakoda bhajiya bajji fritter,
  kheer payasam payesh, chilla cheela, omelette omelet, chocolate choco, ice iced,
  paratha parantha parontha paronthe, khichdi khichri, biryani briyani, pulao pulav pilaf, laddu ladoo, kadai karahi, pav pao,
  kebab kabab, sukka chukka, vada vadai wada vade, dosa dosai dose
`).map(group => group.split(' '));

const SYNONYMS = new Map(SYNONYM_GROUPS.flatMap(group => group.map(word => [word, group])));

/** Returns the words that mean the same as the singular `word`, including `word` itself. */
export function getSynonyms(word: string): string[] {
  return SYNONYMS.get(word) ?? [word];
}
