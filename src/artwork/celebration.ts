import { createSvg } from './svg';

const SQUARE = { width: 100, height: 100 };

export const GLOW_SVG = createSvg(
  SQUARE,
  `<defs>
    <radialGradient id="glow">
      <stop offset="0" stop-color="#FFD76E" stop-opacity="0.4"/>
      <stop offset="1" stop-color="#FFD76E" stop-opacity="0"/>
    </radialGradient>
  </defs>
  <circle cx="50" cy="50" r="50" fill="url(#glow)"/>`,
);

/** Covers the roots of a tooth that is drawn behind its centre. */
export const GUM_SVG = createSvg(
  SQUARE,
  `<path d="M10 66Q10 50 26 50Q33 50 37 53Q50 59 63 53Q67 50 74 50Q90 50 90 66Q90 82 74 82H26Q10 82 10 66Z" fill="#F5B3C3" stroke="#FBDCE3" stroke-width="2"/>`,
);
