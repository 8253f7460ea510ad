import type { MealType } from '../schemas/common.schemas';

/** Offered until the user has recent foods. All are vegetarian, so they suit every diet. */
export const COMMON_FOOD_IDS: Record<MealType, string[]> = {
  breakfast: ['chai', 'poha', 'idli', 'dosa', 'aloo_paratha', 'upma', 'milk', 'banana'],
  lunch: ['roti', 'rice', 'dal', 'mixed_veg', 'curd', 'sambar', 'rajma', 'salad'],
  snack: ['chai', 'coffee', 'banana', 'apple', 'marie_biscuit', 'samosa', 'roasted_chana'],
  dinner: ['roti', 'rice', 'dal', 'mixed_veg', 'curd', 'khichdi', 'palak_paneer', 'salad'],
};
