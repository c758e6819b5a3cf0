export const LOGO_VIEW_BOX_SIZE = 100;

const PLAY_TRIANGLE_PATH = 'M48 26Q48 19 54 22.5L79 37Q85 40.5 79 44L54 58.5Q48 62 48 55Z';

/** From the start of the route to the triangle. */
const ROUTE_DOTS = [
  { x: 26, y: 73, radius: 7.5 },
  { x: 26, y: 57.5, radius: 3.5 },
  { x: 30.5, y: 47.5, radius: 3.5 },
  { x: 40, y: 42, radius: 3.5 },
];

const ROUTE_PATH = ROUTE_DOTS.map(
  ({ x, y, radius }) =>
    `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`,
).join('');

/** A dotted route that leads to a play triangle, as one filled SVG path. */
export const LOGO_MARK_PATH = PLAY_TRIANGLE_PATH + ROUTE_PATH;
