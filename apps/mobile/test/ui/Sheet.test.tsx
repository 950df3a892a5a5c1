import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { activateLanguage } from '../../src/i18n/activateLanguage';
import { Sheet } from '../../src/ui/Sheet';

test('animates only the outer of two nested sheets, so that iOS can dismiss one right after the other', () => {
  activateLanguage('en');

  render(
    <I18nProvider i18n={i18n}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <Sheet title="Outer" isVisible onClose={jest.fn()}>
          <Sheet title="Inner" isVisible onClose={jest.fn()} />
        </Sheet>
      </SafeAreaInsetsContext>
    </I18nProvider>,
  );

  expect(screen.UNSAFE_getAllByType(Modal).map((modal) => modal.props.animationType)).toEqual(['fade', 'none']);
});
