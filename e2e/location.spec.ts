import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.page.evaluate(() => {
    const ask = navigator.geolocation.getCurrentPosition.bind(navigator.geolocation);
    navigator.geolocation.getCurrentPosition = (...args) => {
      document.body.dataset.askedForPosition = 'yes';
      ask(...args);
    };
  });
});

test('"Use phone location" asks only then, and fills position and zone', async ({ app, openPorch, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 52.367612, longitude: 4.904139 });
  const lamp = await openPorch({ location: null });
  await app.press('Set location');
  await expect(app.page.locator('body')).not.toHaveAttribute('data-asked-for-position');
  await app.press('Use phone location');
  await expect(app.field('Latitude')).toHaveValue('52.3676');
  await expect(app.field('Time zone')).toHaveValue('Europe/Amsterdam');
  await app.press('Save');
  await expect(app.page.getByRole('status').filter({ hasText: 'Saved on the switch' })).toContainText('Sunrise08:48Sunset16:46');
  expect((await lamp.api('GET', 'info')).body).toMatchObject({ timeZone: 'Europe/Amsterdam', location: { latitude: 52.3676, longitude: 4.9041 } });
});

test('a denial leaves the fields manual, with the reason', async ({ app, openPorch, context }) => {
  await context.grantPermissions([]);
  await openPorch();
  await app.press('Location');
  await app.press('Use phone location');
  await expect(app.text(/may not use this phone’s location/)).toBeVisible();
  await expect(app.field('Latitude')).toHaveValue('52.3676');
  await expect(app.field('Latitude')).toBeEditable();
});

test('no fix within 10 s leaves the fields manual, with the reason', async ({ app, openPorch, context }) => {
  await context.grantPermissions(['geolocation']);
  await openPorch();
  await app.page.evaluate(() => {
    navigator.geolocation.getCurrentPosition = () => void (document.body.dataset.askedForPosition = 'yes');
  });
  await app.press('Location');
  await app.press('Use phone location');
  await expect(app.page.locator('body')).toHaveAttribute('data-asked-for-position');
  await app.page.clock.fastForward(10_000);
  await expect(app.text(/no position within 10 seconds/)).toBeVisible();
});

test('takes coordinates as people write them, and warns only of a likely lost minus sign', async ({ app, openPorch }) => {
  const lamp = await openPorch();
  await app.press('Location');
  const places = [
    [{ 'Latitude': '40,71', 'Longitude': '74.0', 'Time zone': 'new york' }, [40.71, 74], true],
    [{ Latitude: '40.71 N', Longitude: '74.0 W' }, [40.71, -74], false],
    [{ 'Latitude': '1.87', 'Longitude': '−157.4', 'Time zone': 'Kiritimati' }, [1.87, -157.4], false],
    [{ 'Longitude': '39.4704, 75.9898', 'Time zone': 'Asia/Shanghai' }, [39.4704, 75.9898], false],
    [{ 'Latitude': '0', 'Longitude': '0', 'Time zone': 'UTC' }, [0, 0], false],
  ];
  for (const [typed, [latitude, longitude], warns] of places) {
    await app.fill(typed);
    await app.press('Save');
    await expect(app.text('Saved on the switch')).toBeVisible();
    expect((await lamp.api('GET', 'info')).body.location).toEqual({ latitude, longitude });
    await expect(app.text(/over four hours apart/)).toHaveCount(warns ? 1 : 0);
  }

  await app.fill({ 'Latitude': '91', 'Longitude': '4 N', 'Time zone': 'Atlantis' });
  await app.press('Save');
  await expect(app.page.getByRole('alert')).toHaveText(['Choose a time zone from the list.', 'A latitude lies between −90 and 90.', 'A longitude is E or W. The two may be swapped.']);
});
