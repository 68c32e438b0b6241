// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { phone } from './src/phone/phone';

registerRootComponent(() => <App device={phone} />);
