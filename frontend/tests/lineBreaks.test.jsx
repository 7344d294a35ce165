import { render, screen } from '@testing-library/react-native';
import german from '@tenant-housing/common/locales/de/index';
import { Text } from '../src/components';
import { ThemeProvider } from '../src/contexts/ThemeContext';
import { createWording } from '../src/services/session/wording';
import { setFontScale } from './support/phone';

const mockGerman = createWording('de', german, 'UTC');
jest.mock('../src/contexts/LanguageContext', () => ({ useText: () => mockGerman }));

/** What the phone is given to render, with ~ for a soft hyphen and | for a place to break. */
function rendered(text, fontScale, props) {
  setFontScale(fontScale);
  render(<Text {...props}>{text}</Text>, { wrapper: ThemeProvider });
  const marked = screen.toJSON().children.join('').replaceAll('\u00ad', '~').replaceAll('\u200b', '|');
  screen.unmount();
  return marked;
}

test('a line can end between the parts of an address, and with large text of a long word', () => {
  const text = 'Bereitschaftstelefon, Zimmer: anna.nowak@mail.example.com.';
  expect(rendered(text, 2)).toBe('Bereitschafts~telefon, Zimmer: anna|.nowak|@mail|.example.com.');
  expect(rendered(text, 1)).toBe('Bereitschaftstelefon, Zimmer: anna|.nowak|@mail|.example.com.');
  expect(rendered(text, 2, { selectable: true })).toBe(text);
});
