import { screen } from '@testing-library/react-native';
import { renderWithApp } from '../../../test/render';
import * as de from '../../i18n/de';
import * as en from '../../i18n/en';
import { LegalScreen } from './LegalScreen';

describe.each(['terms', 'privacy'])('%s', document => {
  test('names the configured operator to a signed-out reader', async () => {
    await renderWithApp(<LegalScreen route={{ params: { document } }} />, { isSignedIn: false });

    expect(screen.getByText(/^Example GmbH (is the controller|\(“we”\) runs)/)).toBeOnTheScreen();
    expect(screen.getByText(/Examplestraße 1, Berlin/)).toBeOnTheScreen();
    expect(screen.queryByText(/\{\{/)).toBeNull();
  });

  test('has the same paragraphs in English and German', () => {
    const countParagraphs = ({ legal }) =>
      legal[document].sections.map(({ paragraphs }) => paragraphs.length);

    expect(countParagraphs(de)).toEqual(countParagraphs(en));
  });
});
