import { Share } from 'react-native';

export const shareSheet = {
  label: 'Share',
  send: (title, text) => Share.share({ title, message: text }, { subject: title }),
};
