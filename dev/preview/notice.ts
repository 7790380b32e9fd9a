/** Stands in for the launch screen: a line of text that covers the page until the app is ready. */

const notice = document.getElementById('notice');

export function showNotice(text: string): void {
  notice?.replaceChildren(text);
}

export function hideNotice(): void {
  notice?.remove();
}
