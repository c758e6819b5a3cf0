import { render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { Portal } from 'react-native-paper';

import { ModalBackground, ModalLayer } from './ModalLayer';

function Page({ isModalOpen }: { isModalOpen: boolean }) {
  return (
    <Portal.Host>
      <ModalBackground>
        <Text>Page</Text>
        {isModalOpen && (
          <ModalLayer onDismiss={() => {}}>
            <Text>Modal</Text>
          </ModalLayer>
        )}
      </ModalBackground>
    </Portal.Host>
  );
}

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
  afterEach(() => jest.restoreAllMocks());

  test('a screen reader reaches only the open layer', async () => {
    render(<Page isModalOpen />);

    expect(await screen.findByText('Modal')).toBeOnTheScreen();
    expect(screen.queryByText('Page')).toBeNull();
  });

  test('a screen reader reaches the page again after the layer closes', () => {
    render(<Page isModalOpen />);

    screen.rerender(<Page isModalOpen={false} />);

    expect(screen.getByText('Page')).toBeOnTheScreen();
  });
});
