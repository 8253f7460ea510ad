import { splitList } from '../../search/wordList';

const ENTRIES = splitList(`
  🍎 apple, 🍏 apple, 🍌 banana, 🍊 orange, 🍋 lemon, 🍉 watermelon, 🍇 grapes, 🍓 strawberry,
  🫐 blueberry, 🍈 muskmelon, 🍒 cherry, 🍑 peach, 🥭 mango, 🍍 pineapple, 🥥 coconut, 🥝 kiwi,
  🍐 pear, 🥑 avocado, 🍅 tomato, 🍆 brinjal, 🥦 broccoli, 🥒 cucumber, 🌽 corn, 🥕 carrot, 🧅 onion,
  🥔 potato, 🍠 sweet potato, 🍄 mushroom, 🥜 peanuts, 🫘 rajma, 🍞 bread, 🥐 croissant, 🫓 roti,
  🥞 pancake, 🧇 waffle, 🧀 cheese, 🧈 butter, 🥚 egg, 🍳 fried egg, 🍗 chicken leg, 🍖 mutton,
  🥓 bacon, 🐟 fish, 🍤 prawns, 🦐 prawns, 🦀 crab, 🍔 burger, 🍟 fries, 🍕 pizza, 🌭 hot dog,
  🥪 sandwich, 🌮 taco, 🌯 roll, 🧆 falafel, 🥗 salad, 🍿 popcorn, 🍚 rice, 🍛 dal rice,
  🍜 noodles, 🍝 pasta, 🍲 soup, 🍣 sushi, 🥟 momos, 🍦 ice cream, 🍨 ice cream, 🍩 doughnut,
  🍪 cookie, 🎂 cake, 🍰 cake, 🧁 cupcake, 🍫 chocolate, 🍬 candy, 🍮 custard, 🍯 honey, 🥛 milk,
  ☕ coffee, 🍵 green tea, 🫖 tea, 🧃 juice, 🥤 cold drink, 🍺 beer, 🍻 beer, 🍷 wine, 🥃 whisky
`).map((entry): [string, string[]] => {
  const [emoji = '', ...words] = entry.split(' ');
  return [emoji, words];
});

export const WORDS_BY_EMOJI: ReadonlyMap<string, string[]> = new Map(ENTRIES);
