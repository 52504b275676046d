/** A fish faces left, with its snout at x = -400, its tail root at x = 300 and its spine on y = 0. */

export interface Fin {
  outline: string;
  /** The point that the fin's rays radiate from. */
  rayOrigin: [number, number];
}

export interface FishDesign {
  /** The body's depth relative to a common carp's. */
  depthRatio: number;
  /** From the back to the belly. */
  bodyColors: string[];
  /** From the leading edge to the trailing edge. */
  upperFinColors: string[];
  lowerFinColors: string[];
  irisColor: string;
  eyeRadius: number;
  hasBarbels: boolean;
  /** Null draws a mirror carp's scattered scales. */
  scaleGrid: { rowCount: number; opacity: number } | null;
  dorsalFin: Fin;
  tailFin: Fin;
  analFin: Fin;
}

export const PECTORAL_FIN: Fin = {
  outline: 'M-218 84C-170 84-112 116-88 158C-98 182-132 186-160 168C-192 146-216 116-228 98Z',
  rayOrigin: [-246, 72],
};
export const PELVIC_FIN: Fin = {
  outline: 'M-28 128C14 132 54 160 72 196C58 216 28 216 6 198C-18 178-36 154-44 134Z',
  rayOrigin: [-58, 110],
};
const SHORT_ANAL_FIN: Fin = {
  outline: 'M134 96C150 140 178 178 208 184C228 176 224 146 236 118C236 100 216 76 200 58Z',
  rayOrigin: [130, 20],
};
const POINTED_DORSAL_FIN: Fin = {
  outline: 'M-40 -148C-22 -196 8 -244 42 -262C54 -226 74 -176 116 -144L96 -110Z',
  rayOrigin: [-70, -30],
};
const FORKED_TAIL_FIN: Fin = {
  outline:
    'M280 -46C330 -62 390 -122 458 -128C440 -76 402 -30 376 0C404 30 446 80 464 132C392 124 330 58 280 42Z',
  rayOrigin: [220, 0],
};

const COMMON_CARP: FishDesign = {
  depthRatio: 1,
  bodyColors: ['#241F12', '#66481C', '#B98632', '#E2B252', '#F0D9A0'],
  upperFinColors: ['#3A3222', '#5C4830', '#A0623A'],
  lowerFinColors: ['#B08040', '#A85A2C', '#6E3E28'],
  irisColor: '#D9B45C',
  eyeRadius: 15,
  hasBarbels: true,
  scaleGrid: { rowCount: 12, opacity: 1 },
  dorsalFin: {
    outline:
      'M-78 -150C-66 -186-46 -220-22 -232C-6 -214 10 -194 44 -182C100 -162 160 -140 206 -112C212 -98 204 -82 190 -70Z',
    rayOrigin: [-190, 190],
  },
  tailFin: {
    outline:
      'M280 -46C326 -62 372 -126 428 -128C456 -116 432 -42 388 -2C432 36 460 110 432 126C376 126 326 58 280 42Z',
    rayOrigin: [220, 0],
  },
  analFin: SHORT_ANAL_FIN,
};

export const FISH_DESIGNS = {
  common_carp: COMMON_CARP,
  mirror_carp: {
    ...COMMON_CARP,
    depthRatio: 1.14,
    bodyColors: ['#1C2022', '#46423A', '#8C6A3E', '#D39A48', '#F0D49A'],
    upperFinColors: ['#2C2E2C', '#4E463C', '#9A5E40'],
    scaleGrid: null,
  },
  tench: {
    depthRatio: 0.86,
    bodyColors: ['#141F10', '#364A1A', '#66782A', '#A9A43A', '#E6C866'],
    upperFinColors: ['#232E18', '#343C24', '#4C4A34'],
    lowerFinColors: ['#6C7030', '#454628', '#33321F'],
    irisColor: '#E2481E',
    eyeRadius: 12,
    hasBarbels: false,
    scaleGrid: { rowCount: 30, opacity: 0.45 },
    dorsalFin: {
      outline: 'M-36 -148C-26 -214 16 -272 64 -266C108 -256 122 -186 92 -112Z',
      rayOrigin: [-20, -40],
    },
    tailFin: {
      outline:
        'M280 -46C322 -66 370 -122 418 -118C446 -100 436 -40 428 0C436 40 446 100 418 116C370 120 322 62 280 42Z',
      rayOrigin: [220, 0],
    },
    analFin: SHORT_ANAL_FIN,
  },
  bream: {
    depthRatio: 1.2,
    bodyColors: ['#26261F', '#5E553C', '#9E8C60', '#C9B88C', '#E8E0C6'],
    upperFinColors: ['#2E302E', '#4A4A46', '#66625A'],
    lowerFinColors: ['#8A826C', '#5A5850', '#3A3A38'],
    irisColor: '#E0D6A8',
    eyeRadius: 18,
    hasBarbels: false,
    scaleGrid: { rowCount: 20, opacity: 0.65 },
    dorsalFin: POINTED_DORSAL_FIN,
    tailFin: FORKED_TAIL_FIN,
    analFin: {
      outline: 'M60 120C74 156 98 186 124 196C140 150 196 104 256 76L238 40Z',
      rayOrigin: [20, -110],
    },
  },
  roach: {
    depthRatio: 0.88,
    bodyColors: ['#1A2E30', '#4C6E74', '#A8BDBE', '#DDE3DC', '#F6F2E6'],
    upperFinColors: ['#3E4442', '#6E4A3C', '#B0523A'],
    lowerFinColors: ['#E8B080', '#E4602E', '#C23420'],
    irisColor: '#E8602A',
    eyeRadius: 20,
    hasBarbels: false,
    scaleGrid: { rowCount: 14, opacity: 0.6 },
    dorsalFin: POINTED_DORSAL_FIN,
    tailFin: FORKED_TAIL_FIN,
    analFin: SHORT_ANAL_FIN,
  },
} satisfies Record<string, FishDesign>;

export type IllustratedSpecies = keyof typeof FISH_DESIGNS;
