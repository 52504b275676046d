import { buildEntitlement, NOW } from '../../../test/builders';
import { canEditSession, hasFullAccess } from './access';

describe('hasFullAccess', () => {
  it.each([
    ['trial', true],
    ['active', true],
    ['expired', false],
  ] as const)('maps the status %s to %s', (status, expected) => {
    expect(hasFullAccess(buildEntitlement({ status }))).toBe(expected);
  });

  it('is false without an entitlement', () => {
    expect(hasFullAccess(null)).toBe(false);
  });
});

describe('canEditSession after expiry', () => {
  const entitlement = buildEntitlement({ status: 'expired' });

  it('allows an action in a running session', () => {
    expect(canEditSession(entitlement, { endedAt: null }, NOW)).toBe(true);
  });

  it('allows an action from before the session ended', () => {
    expect(canEditSession(entitlement, { endedAt: NOW + 1 }, NOW)).toBe(true);
  });

  it('refuses an action in an ended session', () => {
    expect(canEditSession(entitlement, { endedAt: NOW }, NOW)).toBe(false);
  });
});
