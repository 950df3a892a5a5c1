import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Text } from '../../src/ui/Text';

test('sets no line height with maxFontSizeMultiplier, because Android would scale it without that limit', () => {
  render(<Text maxFontSizeMultiplier={1.1}>Title</Text>);

  expect(StyleSheet.flatten(screen.getByText('Title').props.style)).not.toHaveProperty('lineHeight');
});
