import { fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { phone } from '@/testing/phone';
import { startTestSwitch } from '../../switch/src/testing';
import { App } from './app';

const press = async name => userEvent.press(await screen.findByRole('button', { name, disabled: false }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

let lamp;
beforeEach(async () => {
  lamp = await startTestSwitch();
});
afterEach(() => lamp.stop());

it('opens with no switches', async () => {
  render(<App />);
  expect(await screen.findByText('No switches yet')).toBeVisible();
});

it('adds a switch, keeps its password in secure storage, and turns its lamp on', async () => {
  render(<App />);
  await userEvent.press((await screen.findAllByRole('button', { name: 'Add Switch' }))[0]);
  await type('Name', 'Porch');
  await type('Local address', `127.0.0.1:${lamp.port}`);
  await type('Password', lamp.password);
  await press('Test connection');
  await screen.findByText(/Firmware/);
  await press('Save');

  await userEvent.press(await screen.findByRole('switch', { name: /Porch/, disabled: false }));
  await waitFor(() => expect(screen.getByRole('switch', { name: /Porch/, busy: false })).toBeChecked());
  expect((await lamp.sim.relay()).on).toBe(true);
  expect([...phone.secureStore.values()]).toEqual([lamp.password]);
});
