export interface Lighting {
  /** From the zenith to the horizon. */
  skyColors: string[];
  /** From the surface to the lake bed. */
  waterColors: string[];
  /** The colour of the sun, the moon or the head torch. */
  sourceColor: string;
  sourceX: number;
  shadowColor: string;
  /** Laid over the whole picture, from its centre to its corners. */
  vignetteColors: string[];
}

export const LIGHTING_BY_TIME_OF_DAY = {
  dawn: {
    skyColors: ['#56708E', '#D8A8A0', '#FFDCA4'],
    waterColors: ['#7FA298', '#2F6260', '#0C2428'],
    sourceColor: '#FFE9BE',
    sourceX: 330,
    shadowColor: '#24383E',
    vignetteColors: ['#FFD8B010', '#FFB89012', '#14202E90'],
  },
  day: {
    skyColors: ['#4C8CC0', '#9CC8DE', '#E4F0E6'],
    waterColors: ['#6CB49A', '#26705E', '#0A2A26'],
    sourceColor: '#FFFDEA',
    sourceX: 820,
    shadowColor: '#1C4230',
    vignetteColors: ['#FFFFE008', '#FFFFE000', '#06140C70'],
  },
  dusk: {
    skyColors: ['#34305C', '#B85E5C', '#FFB060'],
    waterColors: ['#5E7880', '#1E4458', '#0A1626'],
    sourceColor: '#FFCE8A',
    sourceX: 880,
    shadowColor: '#1E1C2C',
    vignetteColors: ['#FFA04012', '#D0603010', '#160E26A0'],
  },
  night: {
    skyColors: ['#060C1C', '#12243E', '#30506A'],
    waterColors: ['#27505E', '#102C38', '#040E14'],
    sourceColor: '#DCEAF6',
    sourceX: 400,
    shadowColor: '#050C14',
    vignetteColors: ['#E0F0FF10', '#06122438', '#02060EE8'],
  },
} satisfies Record<string, Lighting>;

export type TimeOfDay = keyof typeof LIGHTING_BY_TIME_OF_DAY;
