import { buildEntitlement, NOW } from '../../../test/builders';
import { DAY_MS } from '../time';
import { countRemainingDays, getSavingFraction, isTrialEnding } from './subscription';

describe('countRemainingDays', () => {
  it('counts a partial day as a whole one', () => {
    expect(countRemainingDays(buildEntitlement({ expiresAt: NOW + 2.1 * DAY_MS }), NOW)).toBe(3);
  });

  it('returns 1 when a cached expiresAt has passed', () => {
    expect(countRemainingDays(buildEntitlement({ expiresAt: NOW - DAY_MS }), NOW)).toBe(1);
  });
});

describe('isTrialEnding', () => {
  it.each([
    { status: 'trial', remainingDays: 7, expected: true },
    { status: 'trial', remainingDays: 7.1, expected: false },
    { status: 'trial', remainingDays: 0, expected: false },
    { status: 'active', remainingDays: 3, expected: false },
  ] as const)(
    'is $expected for $status with $remainingDays days left',
    ({ status, remainingDays, expected }) => {
      const entitlement = buildEntitlement({ status, expiresAt: NOW + remainingDays * DAY_MS });

      expect(isTrialEnding(entitlement, NOW)).toBe(expected);
    },
  );
});

describe('getSavingFraction', () => {
  const monthly = { id: 'monthly', price: 3.99 } as const;
  const quarterly = { id: 'quarterly', price: 9.99 } as const;

  it('rounds down, so that the saving is never overstated', () => {
    expect(getSavingFraction(quarterly, [monthly, quarterly])).toBe(0.16);
  });

  it('is 0 for the plan with the highest monthly price', () => {
    expect(getSavingFraction(monthly, [monthly, quarterly])).toBe(0);
  });
});
