import { drawIdCard, drawSelfie, drawTaxCard } from './draw-photos.ts';

// Prints one person's photos as JSON. It runs as a separate process because the server blocks the SVG decoder in its own.

const [fullName = '', nationalId = '', dob = ''] = process.argv.slice(2);
const photos = {
  idPhoto: await drawIdCard({ fullName, nationalId, dob }),
  selfie: await drawSelfie(fullName),
  laterSelfie: await drawSelfie(fullName, '#E6D8C3'),
  taxCard: await drawTaxCard({ legalName: fullName, taxId: nationalId }),
};
export type SamplePhotos = typeof photos;

console.log(JSON.stringify(photos));
