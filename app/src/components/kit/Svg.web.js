// A browser has these already, and the library's wrappers cost more than the drawing.
export const Svg = 'svg';
export const Path = 'path';
