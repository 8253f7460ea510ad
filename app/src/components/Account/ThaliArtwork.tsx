import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { artworkColors as fills } from '../../constants/artworkColors';

const GOLDEN_ANGLE = 137.5;

/** Returns `count` transforms that spread shapes evenly over a disc of `radius`. */
function getScatterTransforms(count: number, radius: number): string[] {
  return Array.from({ length: count }, (_, index) => {
    const distance = radius * Math.sqrt((index + 0.5) / count);
    return `rotate(${index * GOLDEN_ANGLE}) translate(${distance} 0) rotate(${index * 53})`;
  });
}

const BOWLS = [
  { angle: -73, fill: fills.curd, topping: fills.chilli, count: 7, size: [2.5, 2.5, 2] },
  { angle: -24, fill: fills.dal, topping: fills.coriander, count: 7, size: [7, 3.5, 2] },
  { angle: 25, fill: fills.palak, topping: fills.paneer, count: 5, size: [10, 10, 2] },
  { angle: 74, fill: fills.rajma, topping: fills.rajmaBean, count: 9, size: [10, 6, 3] },
] as const;

function Bowl({ angle, fill, topping, count, size }: (typeof BOWLS)[number]): ReactElement {
  const [width, height, cornerRadius] = size;
  const shape = { x: -width / 2, y: -height / 2, width, height, rx: cornerRadius, fill: topping };
  return (
    <G transform={`rotate(${angle}) translate(0 -88)`}>
      <Circle r={34} fill={fills.steelHighlight} stroke={fills.steelEdge} strokeWidth={2} />
      <Circle r={27} fill={fill} stroke={fills.steelEdge} />
      {getScatterTransforms(count, 19).map(transform => (
        <Rect key={transform} transform={transform} {...shape} />
      ))}
    </G>
  );
}

/** A steel plate seen from above: four katoris, two rotis, rice and a lemon wedge. */
export function ThaliArtwork(): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="-152 -152 304 304">
      <Circle cx={3} cy={9} r={141} fill={fills.shadow} />
      <Circle r={140} fill={fills.steelHighlight} />
      <Circle r={129} fill={fills.steel} stroke={fills.steelEdge} strokeWidth={2} />
      {BOWLS.map(bowl => (
        <Bowl key={bowl.angle} {...bowl} />
      ))}
      <G transform="translate(50 54)">
        <Circle r={40} fill={fills.rice} />
        {getScatterTransforms(46, 35).map(transform => (
          <Ellipse key={transform} transform={transform} rx={3.6} ry={1.1} fill={fills.riceGrain} />
        ))}
        <Path d="M0 2C-3-9 5-15 13-13C14-5 9 2 0 2Z" fill={fills.coriander} />
      </G>
      <G transform="translate(-38 52)" stroke={fills.rotiEdge} strokeWidth={2}>
        <Circle cx={-11} cy={4} r={47} fill={fills.roti} />
        <Circle r={47} fill={fills.roti} />
        {getScatterTransforms(13, 39).map((transform, index) => (
          <Ellipse
            key={transform}
            transform={transform}
            rx={3 + (index % 3) * 1.5}
            ry={2 + (index % 2)}
            fill={fills.rotiSpot}
            stroke="none"
          />
        ))}
      </G>
      <G transform="translate(3 -22) rotate(-20)" stroke={fills.lemon} strokeLinejoin="round">
        <Path d="M-19 0A19 19 0 0 0 19 0Z" fill={fills.lemonPulp} strokeWidth={3.5} />
        <Path d="M0 0V18M0 0L-13 13M0 0L13 13" fill="none" strokeWidth={1.5} />
      </G>
    </Svg>
  );
}
