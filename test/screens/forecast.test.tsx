import { act, fireEvent, screen } from 'expo-router/testing-library';
import { upsertForecast } from '../../src/db/weather/forecasts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { buildSession, buildSpot, NOW } from '../builders';
import { createOnlineApp } from '../createOnlineApp';
import { advanceTime, createTestApp } from '../createTestApp';
import { insertRecords } from '../logFixtures';
import { pressButton, pressRadio } from '../screenActions';
import { dropRequest, neverRespond, respondWith } from '../sync/interceptRequests';
import { buildForecast, buildForecastResponse, MIDNIGHT } from '../weather/weatherBuilders';

const DISTANT_SPOT = buildSpot({ name: 'Mill Pool', lat: 53 });

/** An online device at its only spot, North Bank. The server answers only forecast requests. */
async function createForecastApp() {
  const handleForecastRequest = jest.fn(respondWith(buildForecastResponse()));
  const app = await createOnlineApp({ '/forecast': handleForecastRequest });
  await insertRecords(app.context, { spot: [buildSpot({ createdAt: NOW })] });
  const storeForecast = (fetchedAt: number) =>
    upsertForecast(app.context.database, buildForecast({ fetchedAt }));
  return { ...app, handleForecastRequest, storeForecast };
}

afterEach(() => jest.restoreAllMocks());

describe('the Forecast screen', () => {
  it('opens on the factors of the current hour', async () => {
    const { launchApp } = await createForecastApp();

    await launchApp('/forecast');

    expect(screen.getByText('Breeze +15 · Dawn +10')).toBeOnTheScreen();
  });

  it('shows the score of the hour that is selected in the chart', async () => {
    const { launchApp } = await createForecastApp();
    await launchApp('/forecast');

    const nativeEvent = { actionName: 'decrement' };
    fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent });

    expect(screen.getByText('Fish activity · 05:00')).toBeOnTheScreen();
  });

  it('shows times on the clock at the spot', async () => {
    const { handleForecastRequest, launchApp } = await createForecastApp();
    const localTime = { startAt: MIDNIGHT - 2 * HOUR_MS, utcOffsetMinutes: 120 };
    handleForecastRequest.mockImplementation(respondWith(buildForecastResponse(localTime)));

    await launchApp('/forecast');

    expect(screen.getByText(/Sunrise 06:00/)).toBeOnTheScreen();
  });

  it('names the best remaining hour of a day with no window', async () => {
    const { launchApp, storeForecast } = await createForecastApp();
    await storeForecast(NOW);

    await launchApp('/forecast');

    expect(screen.getByText(/Your best chance is at 06:00/)).toBeOnTheScreen();
  });

  it('downloads the forecast of a picked spot', async () => {
    const { context, handleForecastRequest, launchApp } = await createForecastApp();
    await insertRecords(context, { spot: [DISTANT_SPOT] });
    await launchApp('/forecast');

    await pressButton('North Bank');
    await pressRadio(/Mill Pool/);

    expect(handleForecastRequest.mock.lastCall?.[0].params.lat).toBe(DISTANT_SPOT.lat);
  });

  it('offers to add a spot when there is none', async () => {
    const { launchApp } = await createTestApp();

    await launchApp('/forecast');

    expect(screen.getByRole('button', { name: 'Add a spot' })).toBeOnTheScreen();
  });
});

describe('with no stored forecast', () => {
  it('loads after a failure when Try again is pressed', async () => {
    const { handleForecastRequest, launchApp } = await createForecastApp();
    handleForecastRequest.mockImplementationOnce(dropRequest);
    await launchApp('/forecast');

    await pressButton('Try again');

    expect(screen.getByText('Best windows')).toBeOnTheScreen();
  });

  it('loads by itself on reconnecting', async () => {
    const { services, launchApp } = await createForecastApp();
    services.deviceStatus.setOnline(false);
    await launchApp('/forecast');
    expect(screen.getByText('No forecast without signal')).toBeOnTheScreen();

    act(() => services.deviceStatus.setOnline(true));
    await advanceTime(0);

    expect(screen.getByText('Best windows')).toBeOnTheScreen();
  });
});

describe('a stored forecast', () => {
  it('is shown offline with its age', async () => {
    const { services, launchApp, storeForecast } = await createForecastApp();
    await storeForecast(NOW - 3 * HOUR_MS);
    services.deviceStatus.setOnline(false);

    await launchApp('/forecast');

    expect(screen.getByText(/offline. This forecast was updated 3 hours ago/)).toBeOnTheScreen();
  });

  it('is shown while the download of a newer one hangs', async () => {
    const { handleForecastRequest, launchApp, storeForecast } = await createForecastApp();
    await storeForecast(NOW - 3 * HOUR_MS);
    handleForecastRequest.mockImplementation(neverRespond);

    await launchApp('/forecast');

    expect(screen.getByText('Updated 3 hours ago')).toBeOnTheScreen();
  });

  it('is replaced when it becomes 30 minutes old', async () => {
    const { handleForecastRequest, launchApp, storeForecast } = await createForecastApp();
    await storeForecast(NOW - 29 * MINUTE_MS);
    await launchApp('/forecast');
    expect(handleForecastRequest).not.toHaveBeenCalled();

    await advanceTime(MINUTE_MS);

    expect(handleForecastRequest).toHaveBeenCalledTimes(1);
  });

  it('runs out after its last day', async () => {
    const { services, launchApp, storeForecast } = await createForecastApp();
    await storeForecast(NOW);
    services.deviceStatus.setOnline(false);
    jest.setSystemTime(MIDNIGHT + DAY_MS);

    await launchApp('/forecast');

    expect(screen.getByText('Your saved forecast has run out')).toBeOnTheScreen();
  });
});

describe('the strip on Home', () => {
  it('says how long the Good hours last', async () => {
    const { launchApp } = await createForecastApp();

    await launchApp();

    expect(screen.getByText('Good until 08:00')).toBeOnTheScreen();
  });

  it.each([
    ['nearest', 'granted', 'North Bank'],
    ['last fished', 'denied', 'Mill Pool'],
  ] as const)(
    'shows the %s spot when location is %s',
    async (_description, status, expectedName) => {
      const { context, services, launchApp } = await createForecastApp();
      const session = buildSession({ spotId: DISTANT_SPOT.id });
      await insertRecords(context, { spot: [DISTANT_SPOT], session: [session] });
      services.locator.permission.status = status;

      await launchApp();

      expect(screen.getByText(`Today at ${expectedName}`)).toBeOnTheScreen();
    },
  );
});
