export interface Lighting {
  /** From the zenith to the horizon. */
  skyColours: string[];
  /** From the surface to the lake bed. */
  waterColours: string[];
  /** The colour of the sun, the moon or the head torch. */
  sourceColour: string;
  sourceX: number;
  shadowColour: string;
  /** Laid over the whole picture, from its centre to its corners. */
  vignetteColours: string[];
}

export const LIGHTING_BY_TIME_OF_DAY = {
  dawn: {
    skyColours: ['#56708E', '#D8A8A0', '#FFDCA4'],
    waterColours: ['#7FA298', '#2F6260', '#0C2428'],
    sourceColour: '#FFE9BE',
    sourceX: 330,
    shadowColour: '#24383E',
    vignetteColours: ['#FFD8B010', '#FFB89012', '#14202E90'],
  },
  day: {
    skyColours: ['#4C8CC0', '#9CC8DE', '#E4F0E6'],
    waterColours: ['#6CB49A', '#26705E', '#0A2A26'],
    sourceColour: '#FFFDEA',
    sourceX: 820,
    shadowColour: '#1C4230',
    vignetteColours: ['#FFFFE008', '#FFFFE000', '#06140C70'],
  },
  dusk: {
    skyColours: ['#34305C', '#B85E5C', '#FFB060'],
    waterColours: ['#5E7880', '#1E4458', '#0A1626'],
    sourceColour: '#FFCE8A',
    sourceX: 880,
    shadowColour: '#1E1C2C',
    vignetteColours: ['#FFA04012', '#D0603010', '#160E26A0'],
  },
  night: {
    skyColours: ['#060C1C', '#12243E', '#30506A'],
    waterColours: ['#27505E', '#102C38', '#040E14'],
    sourceColour: '#DCEAF6',
    sourceX: 400,
    shadowColour: '#050C14',
    vignetteColours: ['#E0F0FF10', '#06122438', '#02060EE8'],
  },
} satisfies Record<string, Lighting>;

export type TimeOfDay = keyof typeof LIGHTING_BY_TIME_OF_DAY;
