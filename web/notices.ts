interface Notice {
  title: string;
  advice: string;
}

/** Why the app isn't showing. These need none of the app's code to appear. */
export const notices = {
  openElsewhere: {
    title: 'Bariatric Tracker is open in another tab',
    advice:
      'To keep your records safe, it runs in one tab at a time. Close the other tab and it will carry on here.',
  },
  insecureAddress: {
    title: 'Your records can’t be stored at this address',
    advice:
      'Browsers give storage only to secure pages. Open the app at an https address, or at localhost on the computer that runs it.',
  },
  storageRefused: {
    title: 'This browser won’t store your records',
    advice:
      'Allow this site to save data, or open it outside a private window in an up-to-date browser.',
  },
  failedToLoad: {
    title: 'Bariatric Tracker didn’t load',
    advice:
      'Check your connection and reload the page. Your records are unchanged.',
  },
} satisfies Record<string, Notice>;

export function showNotice(root: HTMLElement, notice: Notice): void {
  const title = document.createElement('h1');
  title.textContent = notice.title;
  const advice = document.createElement('p');
  advice.textContent = notice.advice;
  const main = document.createElement('main');
  main.className = 'notice';
  main.setAttribute('aria-live', 'polite');
  main.append(title, advice);
  root.replaceChildren(main);
}
