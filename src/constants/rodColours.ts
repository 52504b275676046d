/** The eight presets, in the order that new rods take them. A rod stores the hex value. */
export const ROD_COLOURS = {
  red: '#FF7366',
  green: '#5FD38D',
  blue: '#66A3FF',
  yellow: '#F2E05A',
  violet: '#B794FF',
  orange: '#FFA94D',
  cyan: '#4FD6E0',
  white: '#EEF2F2',
} as const;
