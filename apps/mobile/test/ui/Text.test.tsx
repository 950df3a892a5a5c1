import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Text } from '../../src/ui/Text';

test('stops growing at 200% of its size', () => {
  render(<Text>Title</Text>);

  expect(screen.getByText('Title')).toHaveProp('maxFontSizeMultiplier', 2);
});

test('sets no line height with maxFontSizeMultiplier, because Android would scale it without that limit', () => {
  render(<Text maxFontSizeMultiplier={1.1}>Title</Text>);

  expect(StyleSheet.flatten(screen.getByText('Title').props.style)).not.toHaveProperty('lineHeight');
});
