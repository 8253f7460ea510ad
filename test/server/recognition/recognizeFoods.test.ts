import { regionSchema } from '@katori/core/schemas/meal.schemas';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { recognizeFoods } from '../../../server/src/recognition/ranking/recognizeFoods';
import type { RecognitionContext } from '../../../server/src/recognition/recognitionContext';
import { createClassification, createContext, createEmbedding, createLunch } from './builders';

type Probabilities = Record<string, number>;

/** The servings stand side by side, each smaller than the one before. */
function recognizePhoto(
  wholePhoto: Probabilities,
  servings: Probabilities[] = [],
  context: Partial<RecognitionContext> = {},
) {
  const analysis = {
    wholePhoto: createClassification(wholePhoto),
    servings: servings.map((probabilities, index) => ({
      ...createClassification(probabilities),
      score: 0.9,
      region: { x: index / 10, y: 0, width: 0.1, height: 1 - index / 10 },
    })),
  };
  return recognizeFoods(analysis, createContext(context));
}

const getFoodIds = (...parameters: Parameters<typeof recognizePhoto>) =>
  recognizePhoto(...parameters).map(food => food.foodId);

it('finds nothing in a photo without food', () => {
  expect(getFoodIds({ non_food: 0.9, roti: 0.1 }, [{ roti: 1 }])).toEqual([]);
});

it('offers the next four dishes as alternatives', () => {
  const [food] = recognizePhoto({
    poha: 0.6,
    upma: 0.2,
    khichdi: 0.1,
    pulao: 0.06,
    rice: 0.03,
    dal: 0.01,
  });
  expect(food).toMatchObject({
    foodId: 'poha',
    confidence: expect.closeTo(0.6),
    alternativeFoodIds: ['upma', 'khichdi', 'pulao', 'rice'],
  });
});

it("gives the family's everyday member, flagged, when only the family is clear", () => {
  const [food] = recognizePhoto({
    aloo_gobi: 0.19,
    lauki_sabzi: 0.18,
    cabbage_sabzi: 0.18,
    aloo_sabzi: 0.17,
    bhindi_masala: 0.16,
    poha: 0.12,
  });
  expect(food?.foodId).toBe('mixed_veg');
  expect(food?.confidence).toBeLessThan(0.5);
  expect(food?.alternativeFoodIds[0]).toBe('aloo_gobi');
});

describe('several servings', () => {
  it('are listed largest first on a thali', () => {
    expect(getFoodIds({ thali: 1 }, [{ rice: 1 }, { dal: 1 }, { pickle: 1 }])).toEqual([
      'rice',
      'dal',
      'pickle',
    ]);
  });

  it('of idli are counted as one item beside their sides', () => {
    expect(recognizePhoto({ idli: 1 }, [{ idli: 1 }, { idli: 1 }, { sambar: 1 }])).toMatchObject([
      { foodId: 'idli', pieceCount: 2, region: { x: 0, y: 0, width: 0.2, height: 1 } },
      { foodId: 'sambar' },
    ]);
  });

  it('of look-alike breads are one item', () => {
    expect(
      getFoodIds({ thali: 1 }, [{ roti: 1 }, { paratha: 0.9, papad: 0.1 }, { dal: 1 }]),
    ).toEqual(['roti', 'dal']);
  });

  it('in two look-alike katoris are two dishes', () => {
    expect(getFoodIds({ thali: 1 }, [{ dal: 1 }, { dal: 0.5, sambar: 0.4, chai: 0.1 }])).toEqual([
      'dal',
      'sambar',
    ]);
  });

  it('are not added again when the main dish includes them', () => {
    expect(getFoodIds({ chole_bhature: 1 }, [{ bhatura: 1 }, { chole: 1 }, { salad: 1 }])).toEqual([
      'chole_bhature',
      'salad',
    ]);
  });

  it('always give distinct foods with valid confidences and regions', () => {
    const classNames = fc.constantFrom(
      'roti',
      'naan',
      'dal',
      'sambar',
      'idli',
      'kofta',
      'pav_bhaji',
      'thali',
    );
    const probabilities = fc.dictionary(classNames, fc.double({ min: 0.001, max: 1, noNaN: true }));
    fc.assert(
      fc.property(
        probabilities,
        fc.array(probabilities, { maxLength: 9 }),
        (wholePhoto, servings) => {
          const foods = recognizePhoto(wholePhoto, servings);
          expect(new Set(foods.map(food => food.foodId)).size).toBe(foods.length);
          for (const { confidence, region } of foods) {
            expect(
              confidence > 0 && confidence <= 1 && regionSchema.safeParse(region).success,
            ).toBe(true);
          }
        },
      ),
    );
  });
});

describe('personal recognition', () => {
  const ORANGE_CURRY = { butter_chicken: 0.6, paneer_butter_masala: 0.4 };

  it("breaks a tie by the user's diet", () => {
    expect(getFoodIds(ORANGE_CURRY, [], { diet: 'veg' })).toEqual(['paneer_butter_masala']);
  });

  it('still names a clear dish outside the diet', () => {
    expect(getFoodIds({ omelette: 0.98, chilla: 0.02 }, [], { diet: 'veg' })).toEqual(['omelette']);
  });

  it('gives a vegetarian the vegetarian biryani', () => {
    expect(getFoodIds({ biryani: 1 }, [], { diet: 'veg' })).toEqual(['veg_biryani']);
  });

  it('breaks a tie by the time of day', () => {
    expect(getFoodIds({ pulao: 0.55, poha: 0.45 }, [], { mealType: 'breakfast' })).toEqual([
      'poha',
    ]);
  });

  it('breaks a tie by what the user has logged', () => {
    const recentMeals = [createLunch({ paneer_butter_masala: 1 })];
    expect(getFoodIds(ORANGE_CURRY, [], { recentMeals })).toEqual(['paneer_butter_masala']);
  });

  it.each([
    ['repeats a correction for a similar photo', 0, 'kadala_curry'],
    ['ignores a correction of a dissimilar photo', 1, 'chole'],
  ])('%s', (_, embeddingAxis, expectedFoodId) => {
    const examples = [
      { foodId: 'kadala_curry', className: 'chole', embedding: createEmbedding(embeddingAxis) },
    ];
    expect(getFoodIds({ chole: 1 }, [], { examples })).toEqual([expectedFoodId]);
  });
});
