// The viewer is rendered without the router, whose testing library replaces Reanimated with a stateless mock.
import 'react-native-gesture-handler/jestSetup';
import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createQueryClient } from '../../src/api/createQueryClient';
import { PhotoViewer } from '../../src/features/attachments/PhotoViewer';
import { activateLanguage } from '../../src/i18n/activateLanguage';
import { DependenciesContext } from '../../src/ports/Dependencies';
import { SessionContext } from '../../src/session/SessionContext';
import { describePhoto } from '../../src/sync/files/LocalFiles';
import { pickFile, startOperatorApp } from './queueAttachments';

const frame = { x: 0, y: 0, width: 400, height: 600 };

// The Expo preset's stub of the image loader still takes callbacks, and React Native now expects a promise.
jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSuccess) => onSuccess(8, 6));

/** The gallery resets its zoom in the animation frames that follow a render. */
async function waitForFrames() {
  for (let frameIndex = 0; frameIndex < 5; frameIndex++) await act(() => new Promise(requestAnimationFrame));
}

async function renderViewer() {
  const app = await startOperatorApp();
  app.phone.network.setOnline(false);
  const photos = [await pickFile(app), await pickFile(app)].map(describePhoto);
  activateLanguage('en');
  render(
    <DependenciesContext value={app.phone}>
      <SessionContext value={app.session}>
        <I18nProvider i18n={i18n}>
          <QueryClientProvider client={createQueryClient(app.phone.errorReporter)}>
            <SafeAreaProvider initialMetrics={{ frame, insets: { top: 0, right: 0, bottom: 0, left: 0 } }}>
              <PhotoViewer photos={photos} onClose={jest.fn()} />
            </SafeAreaProvider>
          </QueryClientProvider>
        </I18nProvider>
      </SessionContext>
    </DependenciesContext>,
  );
  await waitForFrames();
}

/** The gallery holds the viewer's ref in its `reference` prop. */
function getScale() {
  return screen.UNSAFE_root.find((node) => node.props.reference).props.reference.current.getState().scale;
}

async function fireDoubleTap() {
  await act(async () => fireGestureHandler(getByGestureTestId('doubleTap'), [{ x: 200, y: 300 }]));
}

test('fits a photo of 8 by 6 pixels to the width', async () => {
  await renderViewer();

  fireEvent(screen.UNSAFE_getByType(GestureHandlerRootView), 'layout', { nativeEvent: { layout: frame } });

  expect(screen.getAllByLabelText('Enlarged photo')[0]).toHaveStyle({ width: 400, height: 300 });
});

test("shows an image's transparent pixels as white", async () => {
  await renderViewer();
  const [image] = screen.getAllByLabelText('Enlarged photo');

  fireEvent(image, 'load');

  expect(image).toHaveStyle({ backgroundColor: '#FFFFFF' });
});

test('zooms in on a double tap', async () => {
  await renderViewer();

  await fireDoubleTap();

  await waitFor(() => expect(getScale()).toBe(4));
});

test('keeps the zoom when the viewer renders again', async () => {
  await renderViewer();
  await fireDoubleTap();
  await waitFor(() => expect(getScale()).toBe(4));

  act(() => activateLanguage('sv'));
  await waitForFrames();

  expect(getScale()).toBe(4);
});

test('resets the zoom for the next photo', async () => {
  await renderViewer();
  await fireDoubleTap();
  await waitFor(() => expect(getScale()).toBe(4));

  fireEvent.press(screen.getByRole('button', { name: 'Next photo' }));

  expect(getScale()).toBe(1);
});
