import '@expo/metro-runtime';
import './ignoreAbortedPlayback';

import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { chooseLanguage } from '../src/i18n/language';
import { CATALOGUES } from '../src/i18n/ui/catalogues';
import { browser } from './browser';
import { OnlyTab } from './OnlyTab';

document.documentElement.lang = chooseLanguage(browser.languageTags, CATALOGUES);

registerRootComponent(() => (
  <OnlyTab>
    <App device={browser} />
  </OnlyTab>
));
