import type { ComponentProps } from 'react';
import { App } from '../App';
import { TestLoginButtons } from './TestLoginButtons';

type Props = Pick<ComponentProps<typeof App>, 'services' | 'store'>;

/** The app with one-tap test logins on its Welcome screen. */
export function DevApp(props: Props) {
  return <App {...props} renderWelcomeFooter={logIn => <TestLoginButtons onLogIn={logIn} />} />;
}
