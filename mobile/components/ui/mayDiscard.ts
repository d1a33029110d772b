// Nothing typed is thrown away without a question.
import { confirm } from './confirm';

export async function mayDiscard(hasChanges: boolean): Promise<boolean> {
  if (!hasChanges) return true;
  return confirm({
    title: 'Discard your changes?',
    confirmTitle: 'Discard',
    cancelTitle: 'Keep editing',
    destructive: true,
  });
}
