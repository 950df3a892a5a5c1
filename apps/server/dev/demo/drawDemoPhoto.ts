import sharp from 'sharp';

function drawStones(top: number, stoneCount: number): string {
  return Array.from({ length: stoneCount }, (_, index) => {
    const x = (index * index * 37 + index * 211) % 800;
    const y = top + ((index * 97) % (600 - top));
    const fill = index % 3 === 0 ? '#b9b2a6' : '#5d4c3a';
    return `<ellipse cx="${x}" cy="${y}" rx="${3 + (index % 7)}" ry="${2 + (index % 4)}" fill="${fill}" opacity=".6"/>`;
  }).join('');
}

function drawTreeLine(): string {
  return Array.from({ length: 28 }, (_, index) => {
    const height = 50 + ((index * 53) % 45);
    return `<path d="M${index * 30 - 20} 252l24 -${height}l24 ${height}z" fill="${index % 2 ? '#2f4f3a' : '#3d6247'}"/>`;
  }).join('');
}

const LANDSCAPE = `
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#8db4d9"/><stop offset="1" stop-color="#e4edf3"/></linearGradient>
  <rect width="800" height="252" fill="url(#sky)"/>${drawTreeLine()}
  <rect y="250" width="800" height="350" fill="#8a7054"/>${drawStones(260, 260)}`;

const TRENCH = `${LANDSCAPE}
  <path d="M365 252h70l245 348h-560z" fill="#55422f"/><path d="M390 270h20l130 330h-280z" fill="#9b978f"/>
  <path d="M396 272h8l46 328h-100z" fill="#c8622b"/><path d="M378 400h44l3 16h-50zM358 520h84l4 24h-92z" fill="#9e4a1e"/>
  <path d="M150 400l28 -96l28 96zM600 370l22 -76l22 76z" fill="#f2600c"/>
  <path d="M161 362l6 -20h22l6 20zM609 340l4 -15h18l4 15z" fill="#fff"/>`;

const EXCAVATOR = `${LANDSCAPE}
  <path d="M560 480q110 -210 240 -60v60z" fill="#a09c94"/>
  <rect x="110" y="420" width="300" height="66" rx="33" fill="#23272c"/>
  <path d="M145 453h230" stroke="#59616b" stroke-width="34" stroke-linecap="round" stroke-dasharray="0 46"/>
  <path d="M350 370l130 -190l130 130" fill="none" stroke="#e5a900" stroke-width="34" stroke-linejoin="round"/>
  <path d="M100 415v-76h140v-86h96l44 86v76z" fill="#f5b800"/><path d="M254 267h72l36 72h-108z" fill="#36495a"/>
  <path d="M590 300l50 -6q34 84 -76 100z" fill="#33383e"/>`;

const HOSE = `
  <rect width="800" height="600" fill="#7d6a52"/>${drawStones(0, 300)}
  <path d="M0 250l800 -250v290l-800 250z" fill="#e9b000"/>
  <path d="M60 400l400 -125" stroke="#2b2f35" stroke-width="96"/><path d="M460 275l340 -106" stroke="#d5d9de" stroke-width="44"/>
  <path d="M0 200q250 -150 390 50" fill="none" stroke="#16191d" stroke-width="26"/>
  <path d="M372 226l24 34" stroke="#aab2bd" stroke-width="40"/>
  <path d="M392 262q22 90 6 170q-26 -70 -6 -170z" fill="#3a2a08"/><ellipse cx="400" cy="530" rx="110" ry="30" fill="#241a08" opacity=".8"/>`;

/** A key that mentions a hose, a leak or a trench gets that scene. Any other key gets one of the two site views. */
function getScene(key: string): string {
  if (/hose|leak/i.test(key)) return HOSE;
  const checksum = Buffer.from(key).reduce((sum, byte) => sum + byte, 0);
  return /trench/i.test(key) || checksum % 2 === 0 ? TRENCH : EXCAVATOR;
}

export function drawDemoPhoto(key: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 800 600">${getScene(key)}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
