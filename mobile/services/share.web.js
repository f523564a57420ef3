const SHEET = { label: 'Share', send: (title, text) => navigator.share({ title, text }) };

const CLIPBOARD = {
  label: 'Copy',
  done: 'Copied',
  send: (_title, text) => navigator.clipboard.writeText(text),
};

// Desktop browsers often lack a share sheet, and over plain HTTP there is no clipboard either.
export const shareSheet = (navigator.share && SHEET) || (navigator.clipboard && CLIPBOARD) || null;
