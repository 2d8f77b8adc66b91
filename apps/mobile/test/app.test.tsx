import { render, screen } from '@testing-library/react-native';
import BootSplash from 'react-native-bootsplash';
import App from '../App';

test('the whole app loads with its native services, and opens on Sign-in', async () => {
  jest.useFakeTimers();
  global.fetch = jest.fn(async () => ({ ok: true }));
  render(<App />);
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeTruthy();
  expect(BootSplash.hide).toHaveBeenCalled();
});
