import type { KycRequest } from '@wallet/api';
import sharp from 'sharp';

const SKIN_COLORS = ['#C68B62', '#A96F48', '#DBA983'];
const SHIRT_COLORS = ['#2F6F8F', '#8F3F55', '#3F7F5F', '#C9822B'];

/** Draws a head and shoulders in a box of 600 by 800. The same name always gives the same person. */
function drawPerson(fullName: string): string {
  const skin = SKIN_COLORS[fullName.length % SKIN_COLORS.length];
  const hasLongHair = /^\S+a /.test(fullName);
  return `
    <rect x="140" y="130" width="320" height="${hasLongHair ? 520 : 280}" rx="160" fill="#2A1E1B"/>
    <path d="M40 800c0-150 110-205 260-205s260 55 260 205z" fill="${SHIRT_COLORS[fullName.length % SHIRT_COLORS.length]}"/>
    <path d="M242 480h116v125a58 50 0 0 1-116 0z" fill="${skin}"/>
    <ellipse cx="300" cy="360" rx="132" ry="170" fill="${skin}"/>
    <path d="M160 330c-10-190 290-190 280 0-50-30-80-60-100-92-40 42-110 70-180 92z" fill="#2A1E1B"/>
    <g fill="#2A1E1B"><circle cx="248" cy="365" r="11"/><circle cx="352" cy="365" r="11"/></g>
    <path d="M300 380l-12 42h20M262 458q38 26 76 0" fill="none" stroke="#6B3F2A" stroke-width="6" stroke-linecap="round"/>`;
}

function drawCard(title: string, fields: Record<string, string>, portrait = ''): string {
  const textX = portrait ? 400 : 130;
  const lines = Object.entries(fields).map(
    ([label, value], index) => `
      <text x="${textX}" y="${330 + index * 110}" font-size="22" fill="#5A6378">${label}</text>
      <text x="${textX}" y="${372 + index * 110}" font-size="32" font-weight="bold" fill="#0B1020">${value}</text>`,
  );
  return `
    <rect width="1200" height="900" fill="#8B7561"/>
    <g transform="rotate(-2 600 450)" font-family="sans-serif">
      <rect x="80" y="140" width="1040" height="620" rx="36" fill="#EEF3F8"/>
      <path d="M80 250v-74a36 36 0 0 1 36-36h968a36 36 0 0 1 36 36v74z" fill="#27457F"/>
      <text x="130" y="208" font-size="34" font-weight="bold" fill="white">${title}</text>
      ${portrait}${lines.join('')}
      <text x="130" y="710" font-size="24" letter-spacing="6" fill="#8A93A8">MUESTRA SIN VALIDEZ</text>
    </g>`;
}

/** Renders the SVG `content` as a JPEG in Base64. */
async function encodePhoto(width: number, height: number, content: string): Promise<string> {
  const image = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
  return (await sharp(Buffer.from(image)).jpeg().toBuffer()).toString('base64');
}

export function drawSelfie(fullName: string, wallColor = '#CFDCE3'): Promise<string> {
  return encodePhoto(600, 800, `<rect width="600" height="800" fill="${wallColor}"/>${drawPerson(fullName)}`);
}

export function drawIdCard({
  fullName,
  nationalId,
  dob,
}: Pick<KycRequest, 'fullName' | 'nationalId' | 'dob'>): Promise<string> {
  const portrait = `<g transform="translate(125 300) scale(0.4)"><rect width="600" height="800" fill="white"/>${drawPerson(fullName)}</g>`;
  const fields = { Nombre: fullName, Número: nationalId, Nacimiento: dob.split('-').reverse().join('/') };
  return encodePhoto(1200, 900, drawCard('DOCUMENTO DE IDENTIDAD', fields, portrait));
}

export function drawTaxCard({ legalName, taxId }: Record<'legalName' | 'taxId', string>): Promise<string> {
  return encodePhoto(1200, 900, drawCard('IDENTIFICACIÓN TRIBUTARIA', { Contribuyente: legalName, NIT: taxId }));
}
