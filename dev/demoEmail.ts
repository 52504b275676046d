/** The test login that has the sample log and an active plan. */
export const DEMO_EMAIL = 'demo@bankstick.test';
