import { render, screen } from '@testing-library/react-native';
import { NativePdfView } from '../../src/adapters/NativePdfView';

jest.mock('react-native-pdf', () => 'Pdf');

test('gives the native view the local file and the error handler', () => {
  const onError = jest.fn();

  render(<NativePdfView uri="file:///plan.pdf" onError={onError} />);

  expect(screen.root.props).toMatchObject({ source: { uri: 'file:///plan.pdf' }, onError });
});
