import { html } from 'rifqa-core';

const ICON_PATHS = {
  phone: 'M8 2h8a2 2 0 0 1 2 2v16a2 2 0 0 1-2 2H8a2 2 0 0 1-2-2V4a2 2 0 0 1 2-2zm3 16h2',
  email: 'M5 5h14a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM4 7l8 6 8-6',
  website: 'M12 3a9 9 0 0 0 0 18 9 9 0 0 0 0-18c-5 5-5 13 0 18 5-5 5-13 0-18zM3 12h18',
  address: 'M12 21s7-6 7-11a7 7 0 0 0-14 0c0 5 7 11 7 11zm0-13a2 2 0 0 0 0 4 2 2 0 0 0 0-4z',
  meeting: 'M7 3h7l5 5v11a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2zm2 9h6m-6 4h6',
  decision: 'M12 3a9 9 0 0 0 0 18 9 9 0 0 0 0-18zm-4 9 3 3 5-6',
  download: 'M12 4v11m-5-4 5 5 5-5M5 20h14',
};

export function renderIcon(name) {
  return html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${ICON_PATHS[name]}" />
  </svg>`;
}

/** A lattice of eight-pointed stars that fills its parent. */
export function renderStarPattern() {
  return html`<svg class="pattern" aria-hidden="true">
    <pattern id="stars" width="96" height="96" x="50%" patternUnits="userSpaceOnUse">
      <path d="M48 0 62 14H82V34L96 48 82 62V82H62L48 96 34 82H14V62L0 48 14 34V14H34Z" />
      <path d="M34 34h28v28H34zM48 28 68 48 48 68 28 48Z" />
    </pattern>
    <rect width="100%" height="100%" fill="url(#stars)" stroke="none" />
  </svg>`;
}
