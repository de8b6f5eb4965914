import { STORED_PHOTO_SIDE_PIXELS } from '@wallet/domain';

function pickFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Asks for an image file and draws it, scaled down, on a canvas. Returns null if the user cancels. */
export async function pickImage(): Promise<CanvasRenderingContext2D | null> {
  const file = await pickFile();
  if (!file) {
    return null;
  }
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, STORED_PHOTO_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: bitmap.width * scale,
    height: bitmap.height * scale,
  });
  const context = canvas.getContext('2d');
  context?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return context;
}

export async function pickPhoto(): Promise<string | null> {
  const context = await pickImage();
  return context?.canvas.toDataURL('image/jpeg').split(',')[1] ?? null;
}
