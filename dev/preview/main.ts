// Entry point of the browser preview.
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { createAppStore } from '../../src/store';
import { DevApp } from '../DevApp';
import { getElement } from './dom';
import { createBrowserServices } from './services/browserServices';
import { openSettings } from './services/permissions';

function appendTemplate(templateId: string, parent: HTMLElement): void {
  parent.append(getElement(templateId, HTMLTemplateElement).content);
}

/** The iframe gives Modal and the window dimensions the size of a phone. */
function renderDesktop(root: HTMLElement): void {
  appendTemplate('desktop', root);
  getElement('open-settings', HTMLButtonElement).addEventListener('click', openSettings);
}

async function renderApp(root: HTMLElement): Promise<void> {
  // Fonts are linked into the native app, so text never renders in a fallback font.
  await Promise.all([...document.fonts].map(font => font.load()));
  const services = createBrowserServices();
  createRoot(root).render(createElement(DevApp, { services, store: createAppStore(services) }));
}

const root = getElement('root', HTMLDivElement);
const isFramed = new URLSearchParams(location.search).has('framed');

if (isFramed) {
  document.body.classList.add('framed');
  appendTemplate('system-bars', document.body);
}

if (!isFramed && matchMedia('(min-width: 600px)').matches) {
  renderDesktop(root);
} else {
  void renderApp(root);
}
