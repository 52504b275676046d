import { buildEntitlement, NOW } from '../../test/builders';
import { canEditSession, hasFullAccess } from './access';

describe('hasFullAccess', () => {
  it.each([
    ['trial', true],
    ['active', true],
    ['expired', false],
  ] as const)('for the status %s is %s', (status, expected) => {
    expect(hasFullAccess(buildEntitlement({ status }))).toBe(expected);
  });

  it('is false without an entitlement', () => {
    expect(hasFullAccess(null)).toBe(false);
  });
});

describe('canEditSession after expiry', () => {
  it.each([
    ['a running session', null, true],
    ['an action from before the session ended', NOW + 1, true],
    ['an ended session', NOW, false],
  ])('decides %s', (_description, endedAt, expected) => {
    expect(canEditSession(buildEntitlement({ status: 'expired' }), { endedAt }, NOW)).toBe(
      expected,
    );
  });
});
