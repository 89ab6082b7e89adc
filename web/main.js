const WIDEST_PHONE = 500;
const root = document.getElementById('root');

if (window === window.top && innerWidth > WIDEST_PHONE) {
  // A frame of its own gives the app a phone's window size, for sheets and dialogs too.
  const frame = Object.assign(document.createElement('iframe'), {
    title: document.title,
    src: location.href,
  });
  root.append(frame);
  // The frame has taken any link, so a reload must not bring it again.
  history.replaceState(null, '', '/');
} else {
  import('./start').then(({ start }) => start(root));
}
