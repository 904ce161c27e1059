import type { ReactElement } from 'react';
import { privacyPolicy } from '../../../contract/privacyPolicy';
import { Markdown } from '../../components/Markdown';
import { Screen } from '../../components/Screen';

/** Welcome opens it too, so it can't rely on a session. */
export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy policy">
      <Markdown>{privacyPolicy}</Markdown>
    </Screen>
  );
}
