export const en = {
  title: 'Scan',
  instruction: 'Point the camera at a QR code',
  permissionTitle: 'Scan a code to pay',
  permissionExplanation: 'We need the camera to read QR codes. It saves no pictures.',
  allowCamera: 'Turn on camera',
  deniedTitle: 'The camera is turned off',
  deniedDescription: 'Paste a code instead, or turn on the camera in Settings.',
  paste: 'Paste instead',
};

export const es: typeof en = {
  title: 'Escanear',
  instruction: 'Apunta la cámara a un código QR',
  permissionTitle: 'Escanea un código para pagar',
  permissionExplanation: 'Necesitamos la cámara para leer códigos QR. No guarda imágenes.',
  allowCamera: 'Activar cámara',
  deniedTitle: 'La cámara está desactivada',
  deniedDescription: 'Pega un código o activa la cámara en Ajustes.',
  paste: 'Pegar un código',
};
