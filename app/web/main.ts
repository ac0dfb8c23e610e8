import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import App from '../App';
import { i18n } from '../src/i18n';

function followLanguage(): void {
  document.documentElement.lang = i18n.language;
  document.title = i18n.t('common.appName');
}

followLanguage();
i18n.on('languageChanged', followLanguage);

// Takes tabs that are not showing out of the page, where the keyboard could still reach them.
enableScreens();

// Browsers offer this on HTTPS and localhost only. Without it, only starting offline is lost.
if (!__DEV__)
  navigator.serviceWorker?.register('offline.js').catch(() => undefined);

const root = document.getElementById('root');
if (root) createRoot(root).render(createElement(App));
