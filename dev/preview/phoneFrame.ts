/**
 * Shows the preview at a phone's size in a wide window. Sheets and dropdowns
 * measure the window, so the frame has to be a window of its own.
 */

export function needsPhoneFrame(): boolean {
  return window === window.top && matchMedia('(min-width: 600px)').matches;
}

export function showPhoneFrame(): void {
  const phone = document.createElement('iframe');
  phone.title = document.title;
  phone.src = location.href;

  const desk = document.createElement('main');
  desk.id = 'desk';
  desk.append(phone);
  document.body.replaceChildren(desk);
}
