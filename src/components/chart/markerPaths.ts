import {
  symbol,
  symbolCircle,
  symbolDiamond2,
  symbolSquare,
  symbolTriangle,
} from 'd3-shape';

/** An SVG path for each series, centred on the origin and of similar weight. */
export const MARKER_PATHS = [
  symbol(symbolCircle, 36),
  symbol(symbolSquare, 40),
  symbol(symbolDiamond2, 50),
  symbol(symbolTriangle, 30),
].map(generatePath => generatePath() ?? '');
