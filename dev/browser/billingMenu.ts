import { colors } from '../../src/constants/theme';
import type { BillingControl } from '../billing/addFakeBilling';

// A phone-size window shows the menu only while it is open, so it never covers the app.
const MENU_CSS = `
  #billing-menu {
    position: fixed; top: 8px; left: 25%; z-index: 10000; padding: 6px 12px; border-radius: 12px;
    background: ${colors.raised}; color: ${colors.textPrimary}; font: 13px sans-serif;
    color-scheme: dark; cursor: pointer;
  }
  #billing-menu button { display: block; width: 100%; margin: 6px 0; padding: 6px; }
  @media (max-width: 600px) { #billing-menu:not([open]) { display: none; } }
`;

/** Adds `controls` to the page as a collapsed menu. Alt+B opens it at any window size. */
export function showBillingMenu(controls: BillingControl[]): void {
  const menu = document.createElement('details');
  menu.id = 'billing-menu';
  menu.innerHTML = `<summary>Developer menu (Alt+B)</summary><style>${MENU_CSS}</style>`;

  for (const { label, applyChange } of controls) {
    const button = document.createElement('button');
    button.textContent = label;
    button.addEventListener('click', () => {
      menu.open = false;
      applyChange();
    });
    menu.append(button);
  }

  document.addEventListener('keydown', (event) => {
    if (event.altKey && event.code === 'KeyB') menu.open = !menu.open;
  });
  document.body.append(menu);
}
