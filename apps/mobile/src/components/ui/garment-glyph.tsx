import { isGarment, type Garment } from '@cwg/contracts';
import type { ReactNode } from 'react';
import { useColors } from '@/theme/theme';
import { LineDrawing } from './icon';

const GLYPHS: Record<Garment, string> = {
  jacket:
    'M12 3h8v2.5L26 8l3.5 16-4 1-3-11v14h-13V14l-3 11-4-1L6 8l6-2.5ZM16 3v25M12.5 21v3M19.5 21v3',
  vest: 'M12 3h8v2.5L24 7q-2.5 5 0 8v13H8V15q2.5-3 0-8l4-1.5ZM16 3v25',
  'long-sleeve-jersey':
    'M11 5 6 7.5 2.5 23l4 1 3-11v14h13V13l3 11 4-1L26 7.5 21 5q-5 3.5-10 0ZM16 7v7',
  jersey: 'M11 5 4 9l2.5 5.5 3-1.5v14h13V13l3 1.5L28 9l-7-4q-5 3.5-10 0ZM16 7v7',
  'base-layer': 'M10.5 4H13q3 7 6 0h2.5q0 7 2.5 9v15H8V13q2.5-2 2.5-9ZM12 18h8M12 22h8',
  tights: 'M9.5 3h13l.5 11-1 15h-4l-2-17-2 17h-4L9 14ZM9.5 6.5h13',
  shorts: 'M8.5 8h15L26 23l-7.5 1.5L16 15l-2.5 9.5L6 23ZM8 11.5h16',
  'leg-warmers':
    'M6 3h8l-.5 13-1 13h-4L7 16ZM18 3h8l-1 13-1.5 13h-4l-1-13ZM6.3 6.5h7.5M18.2 6.5h7.5',
  'knee-warmers':
    'M5 8h9l-.5 8-1 8H7l-1-8ZM18 8h9l-1 8-1 8h-5.5l-1-8ZM8.3 16q1.4 1.5 2.8 0M20.9 16q1.4 1.5 2.8 0',
  overshoes: 'M7 6h9v8q3 4 10 6 3 1 2 5H6q-1-5 1-10ZM10.5 6v9',
  'full-gloves':
    'M11 28v-4l-5-7q-1-2.5 1.5-2.5l3 3V7a1.7 1.7 0 0 1 3.4 0v7V5.2a1.7 1.7 0 0 1 3.4 0V14V6.2a1.7 1.7 0 0 1 3.4 0v8.3-5a1.7 1.7 0 0 1 3.4 0V19q0 3-2.1 5v4Z',
  'warm-socks':
    'M11 3h9v14l5.5 5.5a3.9 3.9 0 0 1-5.5 5.5l-7.5-7.5q-1.5-1.5-1.5-4ZM11 8h9M14 3v5M17 3v5',
  'light-gloves':
    'M12.5 27v-3L7 17.5q-1-2.3 1.3-2.3l3 2.8V8.5a1.5 1.5 0 0 1 3 0V15 6.5a1.5 1.5 0 0 1 3 0V15 7.5a1.5 1.5 0 0 1 3 0V15.5 10.5a1.5 1.5 0 0 1 3 0V19q0 3-1.8 5v3ZM12.5 24h9',
  headband: 'M4 13q12-7 24 0-12 7-24 0v6q12 8 24 0v-6',
  'face-cover':
    'M7 14Q7 3 16 3t9 11q0 6-3 9l3 6H7l3-6q-3-3-3-9ZM11 11.5h10a2 2 0 0 1 0 4H11a2 2 0 0 1 0-4',
  'arm-warmers': 'M8 4l6.5 2.5-4 9.5 2.5 10-4 1.5L4 16ZM24 4l-6.5 2.5 4 9.5L19 26l4 1.5L28 16Z',
  cap: 'M4 20Q4 8 14 8t10 12ZM24 20l6 3.5q-6 1.5-12-3.5M14 8q-3 5-3 12',
  'neck-warmer':
    'M8 8q8-4 16 0-8 4-16 0 2 8-2 16 10 5 20 0-4-8-2-16M8.7 15q7.3 4 14.6 0M7.8 19.5q8.2 4.5 16.4 0',
  'rain-jacket':
    'M11.5 8Q11 2 16 2t4.5 6l5.5 2 3.5 15-4 1-3-10v13h-13V16l-3 10-4-1L6 10ZM11.5 8l4.5 3 4.5-3M16 11v18',
  'packable-vest':
    'M8 4h7v2.5L19 8q-2.5 4.5 0 7v13H4V15q2.5-2.5 0-7l4-1.5ZM11.5 4v24M26 14q-6 8 0 8.5 6-.5 0-8.5Z',
  sunscreen: 'M9 4h14l-3 19h-8ZM13 23v5h6v-5M16 9.5a2.5 2.5 0 1 0 .01 0',
  sunglasses: 'M3 13h26l-1 7q-1 2-5 2-3.5 0-5-4.5h-4Q12.5 22 9 22q-4 0-5-2ZM3 13l3-4M29 13l-3-4',
  lights: 'M4 11h10l4-3v16l-4-3H4ZM22 16h7M22 11l6-3M22 21l6 3',
};

/** For a garment from a newer release. */
const HANGER = 'M13 8a3 3 0 1 1 3 3v3L3 23h26l-13-9';

export function GarmentGlyph({
  garment,
  size = 32,
}: {
  garment: string;
  size?: number;
}): ReactNode {
  const path = isGarment(garment) ? GLYPHS[garment] : HANGER;
  return <LineDrawing path={path} size={size} weight={1.5} color={useColors().text} />;
}
