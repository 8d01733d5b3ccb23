import type { BiometricsAvailability } from '../../../src/services/deviceServices';
import type { DeviceControls } from './deviceControls';
import { createElement, PANEL_STYLE } from './dom';

const BIOMETRICS_LABELS: Record<BiometricsAvailability, string> = {
  available: 'Enrolled',
  not_enrolled: 'Not enrolled',
  unavailable: 'No sensor',
};

function createCheckbox(
  label: string,
  checked: boolean,
  onChange: (isChecked: boolean) => void,
): HTMLElement {
  const input = createElement('input', { type: 'checkbox', checked });
  input.addEventListener('change', () => onChange(input.checked));
  return createElement('label', {}, input, ` ${label}`);
}

function createBiometricsSelect(controls: DeviceControls): HTMLElement {
  const options = Object.entries(BIOMETRICS_LABELS).map(
    ([value, label]) =>
      new Option(
        label,
        value,
        false,
        value === controls.biometricsAvailability,
      ),
  );
  const select = createElement('select', {}, ...options);
  select.addEventListener('change', () =>
    controls.setBiometricsAvailability(select.value as BiometricsAvailability),
  );
  return createElement('label', {}, 'Biometrics ', select);
}

/** Adds a panel that F2 shows and hides, so that it never covers the app unasked. */
export function mountControlPanel(controls: DeviceControls): void {
  const panel = createElement(
    'aside',
    { ariaLabel: 'Device controls' },
    createCheckbox('Airplane mode', controls.isAirplaneModeOn, isOn =>
      controls.setAirplaneMode(isOn),
    ),
    createCheckbox('App in background', false, isOn =>
      controls.setInForeground(!isOn),
    ),
    createCheckbox('200% font scale', false, isOn =>
      controls.setFontScale(isOn ? 2 : 1),
    ),
    createBiometricsSelect(controls),
  );
  panel.style.cssText = `${PANEL_STYLE} position: fixed; top: 8px; right: 8px; z-index: 10000; display: grid; gap: 12px; padding: 12px;`;

  window.addEventListener(
    'keydown',
    event => {
      if (event.key === 'F2') {
        event.preventDefault();
        if (panel.isConnected) {
          panel.remove();
        } else {
          document.body.append(panel);
        }
      }
    },
    { capture: true },
  );
}
