import Toast from 'react-native-toast-message';

export type ToastKind = 'success' | 'error' | 'info';

/** An open sheet covers toasts, so a sheet shows its own errors with <Notice>. */
export function showToast(kind: ToastKind, message: string): void {
  Toast.show({ type: kind, text1: message });
}
