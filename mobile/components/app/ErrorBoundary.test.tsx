import { screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/Text';
import { crashReports } from '@/services/crashReports';
import { renderScreen } from '@/testing/render';
import { press } from '@/testing/user';

import { ErrorBoundary } from './ErrorBoundary';

const fault = new Error('broken');

function Broken(): never {
  throw fault;
}

test('a screen that throws is reported, and the user is offered a way back', async () => {
  const record = jest.spyOn(crashReports, 'record');
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await renderScreen(() => (
    <ErrorBoundary>{(recovered) => (recovered ? <Text>Start</Text> : <Broken />)}</ErrorBoundary>
  ));
  expect(record).toHaveBeenCalledWith(fault);

  press('Back to the start');
  expect(screen.getByText('Start')).toBeOnTheScreen();
});
