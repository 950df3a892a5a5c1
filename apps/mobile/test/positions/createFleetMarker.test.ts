import { i18n } from '@lingui/core';
import { render, screen } from '@testing-library/react-native';
import { createFleetMarker } from '../../src/features/positions/live/createFleetMarker';
import { activateLanguage } from '../../src/i18n/activateLanguage';

function renderMarker(status: string, availableWidth: number) {
  activateLanguage('sv');
  const item = { id: 'van', asset: { name: 'Bil 4', kind: 'vehicle' }, position: { speed_kmh: 38 }, status };
  render(createFleetMarker(i18n, [item], undefined, availableWidth).content);
}

test('narrows a label without a status to the available width', () => {
  renderMarker('idle', 110);

  expect(screen.root).toHaveStyle({ maxWidth: 110 });
});

test.each(['moving', 'offline'])('keeps the full width for a label with the status %s', (status) => {
  renderMarker(status, 110);

  expect(screen.root).toHaveStyle({ maxWidth: 200 });
});
