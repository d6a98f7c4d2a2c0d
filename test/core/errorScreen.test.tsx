import { screen } from 'expo-router/testing-library';
import * as contractionCurve from '@/presenters/contractionCurve';
import { advanceTime, renderApp } from '../renderApp';
import { press, timeContraction } from '../userActions';

afterEach(() => jest.restoreAllMocks());

test('a screen that throws keeps the data, and timing goes on', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp();
  const getPath = jest.spyOn(contractionCurve, 'getContractionCurvePath').mockImplementation(() => {
    throw new Error('Simulated render failure');
  });
  await timeContraction(40);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await advanceTime(1000);
  await timeContraction(50);
  getPath.mockRestore();
  await press('Try again');
  expect(screen.getByLabelText('Average length: 45 seconds')).toBeOnTheScreen();
});
