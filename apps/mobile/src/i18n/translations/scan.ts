export const en = {
  title: 'Scan',
  instruction: 'Point the camera at a QR code',
  permissionTitle: 'Scan a code to pay',
  permissionExplanation: 'We need the camera to read QR codes. It saves no pictures.',
  allowCamera: 'Turn on camera',
  deniedTitle: 'The camera is turned off',
  deniedDescription: 'Paste a code or choose a photo of it, or turn on the camera in Settings.',
  photo: 'Photo',
  noCodeInPhoto: 'We couldn’t find a QR code in that photo. Try a closer, sharper one.',
  turnTorchOn: 'Turn on flashlight',
  turnTorchOff: 'Turn off flashlight',
};

export const es: typeof en = {
  title: 'Escanear',
  instruction: 'Apunta a un código QR',
  permissionTitle: 'Escanea un código para pagar',
  permissionExplanation: 'Necesitamos la cámara para leer códigos QR. No guarda imágenes.',
  allowCamera: 'Activar cámara',
  deniedTitle: 'La cámara está desactivada',
  deniedDescription: 'Pega un código, elige una foto o activa la cámara en Ajustes.',
  photo: 'Foto',
  noCodeInPhoto: 'No encontramos un código QR en esa foto. Prueba con una más cercana y nítida.',
  turnTorchOn: 'Encender linterna',
  turnTorchOff: 'Apagar linterna',
};
