export const ntfyApp = {
  takesLinks: /Android/.test(window.navigator.userAgent),

  // A browser does not say whether any app took the link.
  async open(link) {
    window.location.assign(link);
    return true;
  },
};
