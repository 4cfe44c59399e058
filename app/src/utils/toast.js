import Toast from 'react-native-toast-message';
import { errorMessage } from './errors';

export const showSuccess = (message) =>
  Toast.show({ type: 'success', text1: message, visibilityTime: 2500 });

export const showError = (error) =>
  Toast.show({ type: 'danger', text1: errorMessage(error), visibilityTime: 8000 });
