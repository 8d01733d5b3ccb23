import type { BiometricsService } from '../../../src/services/deviceServices';
import type { DeviceControls } from './deviceControls';
import { createElement, PANEL_STYLE } from './dom';

/** A dialog in place of the system prompt. Its buttons decide the outcome. */
function showPrompt(message: string): Promise<boolean> {
  const createButton = (label: string, value: string) => {
    const button = createElement('button', { value }, label);
    button.style.cssText = 'min-height: 44px; padding: 0 16px; margin: 4px;';
    return button;
  };
  const dialog = createElement(
    'dialog',
    { ariaLabel: 'Biometric prompt' },
    createElement('p', {}, message),
    createElement(
      'form',
      { method: 'dialog' },
      createButton('Match', 'match'),
      createButton('No match', 'mismatch'),
    ),
  );
  dialog.style.cssText = `${PANEL_STYLE} margin-bottom: 32px; text-align: center;`;
  document.body.append(dialog);
  dialog.showModal();

  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === 'match');
    });
  });
}

export function createBrowserBiometrics(
  controls: DeviceControls,
): BiometricsService {
  return {
    getAvailability: async () => controls.biometricsAvailability,
    authenticate: async ({ message }) =>
      controls.biometricsAvailability === 'available' && showPrompt(message),
  };
}
