/** Only browsers send key presses. The modal handles Android's Back, and Escape on the web. */
export function useViewerKeys(_turn: (by: number) => void): void {}
