import type { AlertButton } from 'react-native';
import type { SystemDialogs } from '@/services/services';

export function createTextElement(tagName: string, text = ''): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent: text });
}

function showAlert(
  title: string,
  message?: string,
  buttons: AlertButton[] = [{ text: 'OK' }],
): void {
  const dialog = document.createElement('dialog');
  dialog.role = 'alertdialog';
  dialog.onclose = () => dialog.remove();
  dialog.append(createTextElement('h2', title), createTextElement('p', message));
  for (const { text, style = 'default', onPress } of buttons) {
    const button = createTextElement('button', text);
    button.className = style;
    button.onclick = () => {
      dialog.close();
      onPress?.();
    };
    dialog.append(button);
  }
  document.body.append(dialog);
  dialog.showModal();
}

export const previewDialogs: SystemDialogs = {
  showAlert,
  share: async (message) => showAlert('Share', message),
  openAppSettings: async () => showAlert('Settings', 'On a phone, this opens the system settings.'),
};
