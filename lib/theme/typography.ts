/** One family per weight: Android does not select a weight within a custom family. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  display: 'BarlowCondensed_600SemiBold',
};

/** [font size, line height]. Android clips glyphs below a line height of 1.2 × the font size. */
export const fontSizes = {
  xs: ['12px', '16px'],
  sm: ['13px', '18px'],
  base: ['15px', '21px'],
  lg: ['17px', '22px'],
  xl: ['18px', '24px'],
  '2xl': ['24px', '30px'],
  '3xl': ['30px', '36px'],
  '4xl': ['38px', '46px'],
  '5xl': ['48px', '58px'],
  '6xl': ['72px', '87px'],
};

/** Upper bounds on the system text scale. */
export const maxFontScales = {
  body: 2,
  /** Display numerals and text inside a fixed shape: circles, tabs, chart axes. */
  compact: 1.2,
};
