// Drawings of the demo's store items, on a 200 × 200 canvas whose top and bottom may be cropped.

const PICTURE_SIZE = 600;

function drawStar(x, y, radius, color) {
  const square = `x="${x - radius}" y="${y - radius}" width="${radius * 2}" height="${radius * 2}" rx="${radius / 5}" fill="${color}"`;
  return `<rect ${square}/><rect ${square} transform="rotate(45 ${x} ${y})"/>`;
}

const repeatShape = (values, drawShape) => values.map(drawShape).join('');

const DRAWINGS = {
  juice: {
    background: '#FFE3B8',
    shapes: `
      <path d="M110 66V46l16-7" fill="none" stroke="#0F766E" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>
      <rect x="68" y="62" width="64" height="96" rx="7" fill="#EA6A0C"/>
      <path d="M75 62h44v96H75a7 7 0 0 1-7-7V69a7 7 0 0 1 7-7z" fill="#FB923C"/>
      <path d="M68 88q13-8 26 0t25 0v48q-12 8-25 0t-26 0z" fill="#FFF7ED"/>
      <circle cx="93" cy="114" r="17" fill="#F97316"/><circle cx="93" cy="114" r="13.5" fill="#FDBA4D"/>
      ${repeatShape([0, 45, 90, 135], (angle) => `<path d="M80 114h26" stroke="#FFF7ED" stroke-width="1.6" transform="rotate(${angle} 93 114)"/>`)}
      <path d="M97 98q4-11 16-8q-3 11-16 8z" fill="#16A34A"/>`,
  },
  iceCream: {
    background: '#FBD5E5',
    shapes: `
      <path d="M76 102h48l-21 55a3 3 0 0 1-6 0z" fill="#E2A04F"/>
      <path d="M83 106l28 26M97 105l19 16M85 124l21 20M117 106l-28 26M103 105l-19 16M115 124l-21 20" stroke="#BF7A2C" stroke-width="2"/>
      <circle cx="100" cy="63" r="22" fill="#F472A6"/>
      <path d="M72 96a28 25 0 0 1 56 0q7 12-8 12q-6 9-14 2q-7 13-14 0q-8 5-12-2q-15 0-8-12z" fill="#FFFBEB"/>
      <path d="M88 55l4-3M103 49l4 3M110 61l4-1M96 62l3 3" stroke="#FFFFFF" stroke-width="3" stroke-linecap="round"/>
      <path d="M85 88l4-3M112 86l4 3M99 94l4-1" stroke="#14B8A6" stroke-width="3" stroke-linecap="round"/>`,
  },
  chocolate: {
    background: '#F1DCC8',
    shapes: `
      <g transform="rotate(14 100 100)">
        <rect x="69" y="44" width="62" height="108" rx="6" fill="#53290F"/>
        ${repeatShape([49, 68], (y) => repeatShape([74, 92, 110], (x) => `<rect x="${x}" y="${y}" width="16" height="16" rx="3" fill="#80461F"/>`))}
        <path d="M66 90l13-6 10 6 12-7 11 7 10-6 12 5v14H66z" fill="#E5E7EB"/>
        <path d="M66 98h68v50a6 6 0 0 1-6 6H72a6 6 0 0 1-6-6z" fill="#C81E3A"/>
        ${drawStar(100, 126, 12, '#F5B83D')}<circle cx="100" cy="126" r="6" fill="#C81E3A"/>
      </g>`,
  },
  pencils: {
    background: '#D8E6FD',
    shapes: `
      ${repeatShape(
        [
          [-18, '#EF4444'],
          [-6, '#F5B83D'],
          [6, '#16A34A'],
          [18, '#8B5CF6'],
        ],
        ([angle, color]) => `
          <g transform="rotate(${angle} 100 160)">
            <rect x="94" y="60" width="12" height="80" fill="${color}"/>
            <path d="M94 60l6-18 6 18z" fill="#FDE7C2"/><path d="M97.7 49l2.3-7 2.3 7z" fill="${color}"/>
          </g>`,
      )}
      <path d="M70 104h60l-4 48a7 7 0 0 1-7 6H81a7 7 0 0 1-7-6z" fill="#1D4ED8"/>
      <rect x="67" y="100" width="66" height="9" rx="4.5" fill="#3B82F6"/>
      ${drawStar(100, 133, 9, '#FFFFFF')}`,
  },
  notebook: {
    background: '#D3F0E8',
    shapes: `
      <g transform="rotate(-8 100 100)">
        <rect x="68" y="50" width="74" height="104" rx="8" fill="#FFFFFF"/>
        <rect x="62" y="46" width="75" height="104" rx="8" fill="#0F766E"/>
        <rect x="124" y="46" width="5" height="104" fill="#F5B83D"/>
        ${repeatShape([60, 75, 90, 105, 120, 135], (y) => `<path d="M57 ${y}h13" stroke="#12302C" stroke-width="4" stroke-linecap="round"/>`)}
        ${drawStar(98, 86, 14, '#F5B83D')}${drawStar(98, 86, 7, '#0F766E')}
        <path d="M84 120h28M90 129h16" stroke="#BFE8E1" stroke-width="3.5" stroke-linecap="round"/>
      </g>`,
  },
  bottle: {
    background: '#CDEEF8',
    shapes: `
      <rect x="91" y="39" width="18" height="20" rx="8" fill="none" stroke="#12302C" stroke-width="4"/>
      <rect x="85" y="51" width="30" height="15" rx="4" fill="#12302C"/>
      <path d="M88 66h24q12 6 12 20v62a10 10 0 0 1-10 10H86a10 10 0 0 1-10-10V86q0-14 12-20z" fill="#0EA5E9"/>
      <path d="M76 118q12-9 24 0t24 0v30a10 10 0 0 1-10 10H86a10 10 0 0 1-10-10z" fill="#0369A1"/>
      <path d="M102 84q9 12 9 17a9 9 0 0 1-18 0q0-5 9-17z" fill="#FFFFFF"/>
      <path d="M83 86v20" stroke="#FFFFFF" stroke-opacity=".5" stroke-width="4" stroke-linecap="round"/>`,
  },
  cap: {
    background: '#E4DAFB',
    shapes: `
      <circle cx="112" cy="66" r="6" fill="#F5B83D"/>
      <path d="M66 124q0-57 46-57t46 60q-44 12-92-3z" fill="#7C3AED"/>
      <path d="M112 67q46 0 46 60q-14 4-30 5q4-42-16-65z" fill="#6425CE"/>
      <path d="M66 120q34-6 64 12q-22 24-52 14q-22-7-42-1q6-19 30-25z" fill="#F5B83D"/>
      ${drawStar(97, 99, 9, '#FFFFFF')}`,
  },
  football: {
    background: '#CFEFC9',
    shapes: `
      <clipPath id="ball"><circle cx="100" cy="104" r="53"/></clipPath>
      <g clip-path="url(#ball)">
        <circle cx="100" cy="104" r="53" fill="#DDE4E2"/><circle cx="93" cy="96" r="52" fill="#FFFFFF"/>
        <path d="M100 85l18 13-7 21H89l-7-21z" fill="#12302C"/>
        ${repeatShape([0, 72, 144, 216, 288], (angle) => `<path d="M100 86V68l-19-11 7-14h24l7 14-19 11M119 57l20 14" fill="#12302C" stroke="#12302C" stroke-width="2" transform="rotate(${angle} 100 104)"/>`)}
      </g>`,
  },
  backpack: {
    background: '#FDEBB0',
    shapes: `
      <rect x="88" y="41" width="24" height="24" rx="10" fill="none" stroke="#12302C" stroke-width="5"/>
      <rect x="52" y="106" width="96" height="42" rx="10" fill="#A31D1D"/>
      <path d="M62 88a36 36 0 0 1 36-36h4a36 36 0 0 1 36 36v58a12 12 0 0 1-12 12H74a12 12 0 0 1-12-12z" fill="#E23D3D"/>
      <rect x="74" y="110" width="52" height="38" rx="9" fill="#BE2525"/>
      <path d="M80 121h40M113 121v10" stroke="#FDEBB0" stroke-width="3" stroke-linecap="round"/>
      ${drawStar(100, 84, 9, '#FFFFFF')}`,
  },
};

export function renderItemSvg(pictureName) {
  const { background, shapes } = DRAWINGS[pictureName];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE_SIZE}" height="${PICTURE_SIZE}" viewBox="0 0 200 200">
    <rect width="200" height="200" fill="${background}"/>
    <g opacity=".45">${drawStar(100, 100, 56, '#FFFFFF')}</g>
    ${drawStar(28, 56, 4, '#FFFFFF')}${drawStar(174, 140, 3, '#FFFFFF')}
    <ellipse cx="100" cy="161" rx="42" ry="5" fill="#12302C" opacity=".12"/>
    ${shapes}
  </svg>`;
}
