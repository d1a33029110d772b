// What `confirm` asks, on a phone and in a browser alike.
export interface Question {
  title: string;
  message?: string;
  confirmTitle: string;
  cancelTitle?: string;
  destructive?: boolean;
}
