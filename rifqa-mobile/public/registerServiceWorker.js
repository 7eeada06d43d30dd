/* global window */
// scripts/buildWeb.js adds this script to the built page only. Service workers need HTTPS.
window.addEventListener('load', () => {
  navigator.serviceWorker
    ?.register('/serviceWorker.js')
    .catch((error) => console.warn('Service worker registration failed', error));
});
