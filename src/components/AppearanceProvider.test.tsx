import { render } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { AppearanceProvider } from './AppearanceProvider';

it.each([
  ['dark', 'dark'],
  ['system', 'auto'],
])(
  'passes the appearance %s to native controls as %s',
  async (appearance, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await render(
      <AppearanceProvider
        settings={{ language: 'en', appearance }}
        locale={{ getLanguageCodes: () => [] }}
      />,
    );
    expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
  },
);
