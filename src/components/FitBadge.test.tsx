import { render, screen } from '@testing-library/react-native';
import '../i18n';
import { lightColors } from '../theme/colors';
import { FitBadge } from './FitBadge';

test.each([
  [49, 'text'],
  [50, 'onPrimary'],
])('a score of %d is set in the colour %s', (score, colorName) => {
  render(<FitBadge score={score} />);
  expect(screen.getByText(`${score}% fit`)).toHaveStyle({ color: lightColors[colorName] });
});
