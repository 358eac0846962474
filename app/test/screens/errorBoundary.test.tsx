import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {ErrorBoundary} from 'src/navigation/components/ErrorBoundary';

test('a screen that throws is replaced by a way to try again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new Error('Broken');
    return <Text>Working</Text>;
  }
  render(
    <ErrorBoundary>
      <Fragile />
    </ErrorBoundary>,
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  isBroken = false;
  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));
  expect(screen.getByText('Working')).toBeOnTheScreen();
});
