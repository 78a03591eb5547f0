const LINE_PX = 40;

/** A browser scrolls an upside-down list the wrong way. React Native for Web corrects only the wheel. */
function onKeyDown(event: KeyboardEvent & { currentTarget: HTMLElement }) {
  const list = event.currentTarget;
  const page = list.clientHeight - LINE_PX;
  const steps: Record<string, number | false> = {
    ArrowUp: LINE_PX,
    ArrowDown: -LINE_PX,
    PageUp: page,
    PageDown: -page,
    Home: list.scrollHeight,
    End: -list.scrollHeight,
    " ": event.target === list && (event.shiftKey ? page : -page),
  };
  const step = steps[event.key];
  if (!step || event.altKey) return;
  event.preventDefault();
  list.scrollTop += step;
}

export const scrollKeys: object = { onKeyDown };
