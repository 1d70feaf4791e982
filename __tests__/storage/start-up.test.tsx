import { render, screen } from '@testing-library/react-native';

import { pass, tap } from '@/__tests__/helpers/app';
import { disk } from '@/__tests__/helpers/fake-sqlite';
import { App } from '@/app/app';

test('a failed migration is shown, and trying again opens the app', async () => {
  jest.useFakeTimers();
  disk.failing = /CREATE TABLE/;
  render(<App />);
  await pass();
  expect(screen.getByText(/Nothing you saved is lost.*disk is full/)).toBeVisible();
  disk.failing = null;
  await tap('Try again');
  expect(screen.getByTestId('skip-account')).toBeVisible();
});
