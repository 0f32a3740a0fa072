import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createFakeServices } from '../../../test/fakeServices';
import '../../i18n';
import { ServicesContext } from '../../services/ServicesContext';
import { RecoveryBoundary } from './RecoveryBoundary';

const renderingError = new Error('rendering failed');

/** Renders without a store. */
function renderFailingContent() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createFakeServices();
  const Content = jest.fn(() => {
    throw renderingError;
  });
  render(
    <ServicesContext value={services}>
      <RecoveryBoundary>
        <Content />
      </RecoveryBoundary>
    </ServicesContext>,
  );
  return { services, Content };
}

test('a rendering error is reported', () => {
  const { services } = renderFailingContent();

  expect(services.crashReporter.recordError).toHaveBeenCalledWith(renderingError);
});

test('the splash screen does not cover the recovery screen', () => {
  const { services } = renderFailingContent();

  expect(services.system.hideSplash).toHaveBeenCalled();
});

test('Try again renders the content again', () => {
  const { Content } = renderFailingContent();
  Content.mockImplementation(() => <Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
