// Asks a yes-or-no question in the system's own alert, which can appear over any sheet.
import { Alert } from 'react-native';
import type { Question } from './question';

export function confirm(question: Question): Promise<boolean> {
  const { title, message, confirmTitle, cancelTitle = 'Cancel', destructive } = question;
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelTitle, style: 'cancel', onPress: () => resolve(false) },
        { text: confirmTitle, style: destructive ? 'destructive' : 'default', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

/** The system draws the alert, so there is nothing to mount. */
export function ConfirmHost(): null {
  return null;
}
