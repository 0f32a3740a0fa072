import { App } from '../App';
import type { Services } from '../src/services/types';
import { TestLoginButtons } from './TestLoginButtons';

type Props = {
  services: Services;
};

/** The app with one-tap test logins on its Welcome screen. */
export function DevApp({ services }: Props) {
  return (
    <App services={services} renderWelcomeFooter={logIn => <TestLoginButtons onLogIn={logIn} />} />
  );
}
