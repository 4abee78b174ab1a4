import { expect, nextPoll, test } from './support/fixtures';
import { rule } from './support/samples';
import { startProxy, startServer } from './support/servers';

test.use({ ignoreHTTPSErrors: true });

test('reaches a switch through an https proxy while its local address is silent', async ({ app, start, serve }) => {
  const lamp = await start();
  const local = await serve(startProxy({ port: lamp.port }));
  const remote = await serve(startProxy({ port: lamp.port }, { tls: true, path: '/porch' }));
  await app.addSwitch('Porch', lamp, { 'Local address': ` HTTP://${local.address}/ `, 'Internet address': `https://${remote.address}/porch/` });
  await expect(app.toggle('Porch')).toBeEnabled();

  local.route.silent = true;
  await app.toggle('Porch').click();
  await expect(app.toggle('Porch')).toBeChecked();
  expect((await lamp.sim.relay()).on).toBe(true);
  await app.page.reload();
  await expect(app.group('Porch')).toContainText('Online');
});

test('a test counts only for the present values, and a second copy of a switch is caught', async ({ app, start }) => {
  const lamp = await start();
  await app.press('Add Switch');
  await app.fill({ 'Name': 'Porch', 'Local address': lamp.address, 'Password': lamp.password });
  await app.press('Test connection');
  await expect(app.button('Save')).toBeEnabled();
  await app.fill({ Password: 'something-else' });
  await expect(app.button('Save')).toBeDisabled();
  await app.fill({ Password: lamp.password });
  await app.testAndSave();

  await app.press('Add Switch');
  await app.fill({ 'Name': 'Again', 'Local address': lamp.address, 'Password': lamp.password });
  await app.press('Test connection');
  await expect(app.text('This switch is already added, as “Porch”.')).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();
});

test('a switch saved offline comes online at first contact', async ({ app, start }) => {
  const lamp = await start();
  await lamp.sim.network('offline');
  await app.press('Add Switch');
  await app.fill({ 'Name': 'Porch', 'Local address': lamp.address, 'Password': lamp.password });
  await app.press('Test connection');
  await expect(app.text('No answer from the switch')).toBeVisible();
  await app.press('Save offline');
  await expect(app.group('Porch')).toContainText('OfflineUnknownNot seen yet');
  await lamp.sim.network('online');
  await nextPoll(app);
  await expect(app.group('Porch')).toContainText('Online');
});

test('plain http is refused outside the home, and needs a word for the internet address', async ({ app }) => {
  await app.press('Add Switch');
  await app.fill({ 'Name': 'x'.repeat(41), 'Local address': 'lamp.example', 'Internet address': 'http://lamp.example' });
  await app.press('Save offline');
  await expect(app.page.getByRole('alert')).toHaveText([
    'Use at most 40 characters.',
    'Plain http is only for the home network. Use the switch’s IP address, or https.',
    'An internet address must use https.',
    'Enter the switch’s password.',
  ]);
  await expect(app.toggle('Allow plain http')).toBeHidden();
  await app.fill({ 'Internet address': 'http://localhost' });
  await expect(app.text('Use https, or allow plain http below.')).toBeVisible();
  await app.toggle('Allow plain http').click();
  await expect(app.text('Use https, or allow plain http below.')).toBeHidden();
});

test('a router\'s page is a clear error, and gets no password', async ({ app, serve }) => {
  const passwords = [];
  const router = await serve(startServer((request, response) => {
    passwords.push(request.headers.authorization);
    response.writeHead(200, { 'access-control-allow-origin': '*', 'access-control-allow-headers': '*' }).end('<html>Sign in</html>');
  }));
  await app.press('Add Switch');
  await app.fill({ 'Local address': router.address, 'Password': 'a-good-password' });
  await app.press('Test connection');
  await expect(app.text('Something answered, but not as a switch does.')).toBeVisible();
  expect(new Set(passwords)).toEqual(new Set([undefined]));
});

test('a blank switch at the old address is named, and can be sent the cached rules and location', async ({ app, start, serve }) => {
  const [dead, blank] = [await start({ rules: [rule('sunset', '23:00', { name: 'Evening' })] }), await start({ location: null })];
  const address = await serve(startProxy({ port: dead.port }));
  await app.addSwitch('Porch', dead, { 'Local address': address.address });
  await app.open('Porch');
  await expect(app.ruleRows).toHaveCount(1);

  address.route.port = blank.port;
  await app.press('Refresh');
  await expect(app.text(/^Another switch answers$/)).toBeVisible();
  await app.button('Edit Switch').first().click();
  await app.fill({ Password: blank.password });
  await app.testAndSave();
  await app.answer('Send rules and location');
  await expect(app.text(/^Online$/)).toBeVisible();
  await expect(app.group('Evening')).toContainText('16:46 – 23:00');
  expect(await blank.rules()).toMatchObject([{ name: 'Evening' }]);
});
