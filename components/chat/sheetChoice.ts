/** Props for a Row that closes its sheet and acts. It leads nowhere, so it has no chevron. */
export const sheetChoice = (close: () => void, action: () => unknown) => ({
  trailing: false,
  onPress() {
    close();
    action();
  },
});
