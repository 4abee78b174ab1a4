import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import { rule } from './support/samples';

test('settings have safe defaults, and are kept', async ({ app }) => {
  await app.tab('Settings').click();
  await expect(app.toggle('Crash reporting')).not.toBeChecked();
  await app.press('Poll interval, 15 s');
  await app.radio('300 s').click();
  await app.press('Preferred address, Local');
  await app.radio('Internet').click();
  await app.page.reload();
  await app.tab('Settings').click();
  await expect(app.button('Poll interval, 300 s')).toBeVisible();
  await expect(app.button('Preferred address, Internet')).toBeVisible();
});

test('a second phone is set up from an export that went through Windows', async ({ app, start, otherPhone }) => {
  const lamp = await start({ rules: [rule('sunset', '23:00', { name: 'Evening' })] });
  await app.addSwitch('Porch', lamp);
  await app.open('Porch');
  await expect(app.ruleRows).toHaveCount(1);
  await app.press('Back');
  await app.addGroup('Outside', ['Porch']);
  await app.tab('Settings').click();
  const download = app.page.waitForEvent('download');
  await app.press('Export configuration');
  const exported = await readFile(await (await download).path(), 'utf8');
  expect(exported).toContain('Evening');
  expect(exported).not.toContain(lamp.password);

  const second = await otherPhone();
  await second.tab('Settings').click();
  const mailed = Buffer.from(`\uFEFF${exported.replaceAll('\n', '\r\n')}`);
  await second.importFile(mailed);
  await expect(second.text('Added 1 switch. Added 1 group. 1 switch needs its password')).toBeVisible();
  await second.importFile(mailed);
  await expect(second.text('This phone already had everything in the file.')).toBeVisible();
  await second.importFile(Buffer.from(exported.slice(0, -20)));
  await expect(second.text('The file is cut short or damaged.')).toBeVisible();
  await second.importFile(Buffer.alloc(2 ** 20 + 1, ' '));
  await expect(second.text('The file is over 1 MB')).toBeVisible();

  await second.tab('Home').click();
  await expect(second.group('Porch')).toContainText('Password needed');
  await second.open('Porch');
  await second.fill({ Password: lamp.password });
  await second.testAndSave();
  await second.toggle('Porch').click();
  await expect(second.toggle('Porch')).toBeChecked();
});

test('stored data that cannot be read is reported and kept', async ({ app, start }) => {
  await app.addSwitch('Porch', await start());
  await app.addGroup('Outside', ['Porch']);
  await app.page.evaluate(() => {
    const [key, value] = Object.entries(localStorage).find(([, stored]) => stored.includes('Outside'));
    localStorage.setItem(key, value.slice(0, -3));
  });
  await app.page.reload();
  await expect(app.text('The groups could not be read.')).toBeVisible();
  await expect(app.group('Porch')).toContainText('Online');
  await app.press('Dismiss');
  await expect(app.text('The groups could not be read.')).toBeHidden();
  expect(await app.page.evaluate(() => JSON.stringify(localStorage))).toContain('Outside');
});
