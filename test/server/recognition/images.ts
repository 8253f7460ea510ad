import sharp from 'sharp';

/** Returns a drawing of 640 × 480 pixels: a bowl of `colour` on the left of a dark table. */
export function drawBowl(colour = '#d99a1c') {
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480">
      <rect width="640" height="480" fill="#3b2a1e"/>
      <circle cx="220" cy="240" r="200" fill="#c8c8c8"/>
      <circle cx="220" cy="240" r="180" fill="${colour}"/>
    </svg>`),
  );
}
