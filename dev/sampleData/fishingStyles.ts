import { ROD_COLOURS } from '../../src/constants/rodColours';
import type { FishingType, RodPlan, RodSetup } from '../../src/domain/records';

export interface Tactic {
  setup: Pick<RodSetup, 'rig' | 'hookBait' | 'stickMix' | 'groundbait'>;
  /** The true rate, which suggestions and analytics estimate from the generated log. */
  bitesPerHour: number;
}

export interface FishingStyle {
  fishingType: FishingType;
  /** In slot order. */
  rods: Pick<RodPlan, 'name' | 'colour'>[];
  dayTimerMinutes: number[];
  overnightProbability: number;
  /** The number of catches that earns five stars. */
  excellentCatchCount: number;
  tactics: Tactic[];
}

export const CARP_STYLE: FishingStyle = {
  fishingType: 'carp',
  rods: [
    { name: 'Left', colour: ROD_COLOURS.red },
    { name: 'Middle', colour: ROD_COLOURS.green },
    { name: 'Right', colour: ROD_COLOURS.blue },
  ],
  dayTimerMinutes: [45, 60, 60, 90],
  overnightProbability: 0.55,
  excellentCatchCount: 4,
  tactics: [
    {
      bitesPerHour: 0.2,
      setup: {
        rig: 'Ronnie',
        hookBait: 'Pink pop-up',
        stickMix: 'Krill crumb',
        groundbait: 'Hemp and corn',
      },
    },
    {
      bitesPerHour: 0.13,
      setup: { rig: 'Solid bag', hookBait: 'Wafter', stickMix: 'Micro pellet', groundbait: null },
    },
    {
      bitesPerHour: 0.07,
      setup: { rig: 'Chod', hookBait: 'White pop-up', stickMix: null, groundbait: 'Boilies' },
    },
    {
      bitesPerHour: 0.05,
      setup: {
        rig: 'Hair',
        hookBait: 'Tiger nut',
        stickMix: 'Nut meal',
        groundbait: 'Hemp and corn',
      },
    },
  ],
};

export const FEEDER_STYLE: FishingStyle = {
  fishingType: 'feeder',
  rods: [
    { name: 'Near', colour: ROD_COLOURS.yellow },
    { name: 'Far', colour: ROD_COLOURS.cyan },
  ],
  dayTimerMinutes: [30, 40, 45],
  overnightProbability: 0,
  excellentCatchCount: 10,
  tactics: [
    {
      bitesPerHour: 1.4,
      setup: {
        rig: 'Cage feeder',
        hookBait: 'Red maggot',
        stickMix: null,
        groundbait: 'Dark crumb',
      },
    },
    {
      bitesPerHour: 0.8,
      setup: {
        rig: 'Method feeder',
        hookBait: 'Sweetcorn',
        stickMix: null,
        groundbait: 'Fishmeal',
      },
    },
  ],
};
