import { colors } from '../../app/src/constants/colors';

/** The edge of Android's adaptive icon canvas. Launchers show at least its central 66 units. */
export const CANVAS_SIZE = 108;

// The gaps between the shapes keep the bowl legible where the system draws it in one colour.
const KATORI_SHAPES = `
  <path fill="none" stroke="${colors.primaryBorder}" stroke-width="2.2" stroke-linecap="round"
    d="M45 39.5c-3.4-3.2 3.4-5.3 0-8.5M54 37.5c-3.8-3.6 3.8-6.4 0-10M63 39.5c-3.4-3.2 3.4-5.3 0-8.5"/>
  <path fill="${colors.carbs}" d="M33 51.5C37.5 45.2 45.5 42.2 54 42.2S70.5 45.2 75 51.5Z"/>
  <path fill="${colors.card}"
    d="M28.6 53H79.4a1.6 1.6 0 0 1 0 3.2H78.4C78 66.5 72.5 73.8 64 76.6V78.4a1.6 1.6 0 0 1-1.6 1.6H45.6
      a1.6 1.6 0 0 1-1.6-1.6V76.6C35.5 73.8 30 66.5 29.6 56.2H28.6a1.6 1.6 0 0 1 0-3.2Z"/>`;

export interface LogoOptions {
  pixelSize: number;
  /** The edge, in canvas units, of the centred square that the image shows. */
  viewSize: number;
  background: 'square' | 'circle' | 'none';
}

export function createLogoSvg({ pixelSize, viewSize, background }: LogoOptions): string {
  const offset = (CANVAS_SIZE - viewSize) / 2;
  const fill = background === 'none' ? 'none' : colors.primary;
  const cornerRadius = background === 'circle' ? viewSize / 2 : 0;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}"
      viewBox="${offset} ${offset} ${viewSize} ${viewSize}">
    <rect x="${offset}" y="${offset}" width="100%" height="100%" rx="${cornerRadius}" fill="${fill}"/>
    ${KATORI_SHAPES}
  </svg>`;
}
