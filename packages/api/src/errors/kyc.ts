import {
  COUNTRY,
  MAX_BUFFERED_PHOTO_MEGAPIXELS,
  MAX_FULL_NAME_LENGTH,
  MAX_PHOTO_MEGABYTES,
  MAX_PHOTO_MEGAPIXELS,
} from '@wallet/domain';
import type { ErrorDefinitions } from './error-definition.ts';

export const KYC_ERRORS = {
  invalid_full_name: {
    status: 400,
    en: `Enter your first and last names, in up to ${MAX_FULL_NAME_LENGTH} letters.`,
    es: `Escribe tus nombres y apellidos, con ${MAX_FULL_NAME_LENGTH} letras como máximo.`,
  },
  invalid_national_id: {
    status: 400,
    en: 'That ID number isn’t valid. Check its 9 digits.',
    es: 'Ese número de DUI no es válido. Revisa sus 9 dígitos.',
  },
  invalid_birth_date: {
    status: 400,
    en: 'That date isn’t valid. Check the day, month and year.',
    es: 'Esa fecha no es válida. Revisa el día, el mes y el año.',
  },
  below_minimum_age: {
    status: 400,
    en: `You must be ${COUNTRY.minimumAgeYears} or older to open a wallet.`,
    es: `Debes tener ${COUNTRY.minimumAgeYears} años o más para abrir una billetera.`,
  },
  invalid_photo: {
    status: 400,
    en: 'We couldn’t read that photo. Use a JPEG, PNG or WebP image.',
    es: 'No pudimos leer la foto. Usa una imagen JPEG, PNG o WebP.',
  },
  photo_too_large_for_format: {
    status: 413,
    en: `That type of image can have up to ${MAX_BUFFERED_PHOTO_MEGAPIXELS} megapixels. Use a smaller one, or take a photo.`,
    es: `Ese tipo de imagen puede tener hasta ${MAX_BUFFERED_PHOTO_MEGAPIXELS} megapíxeles. Usa una más pequeña o toma una foto.`,
  },
  photo_too_large: {
    status: 413,
    en: `That photo is too large. The limit is ${MAX_PHOTO_MEGABYTES} MB and ${MAX_PHOTO_MEGAPIXELS} megapixels.`,
    es: `La foto es demasiado grande. El límite es de ${MAX_PHOTO_MEGABYTES} MB y ${MAX_PHOTO_MEGAPIXELS} megapíxeles.`,
  },
  identity_required: {
    status: 409,
    en: 'Send your ID details first.',
    es: 'Primero envía tus datos de identidad.',
  },
  kyc_already_submitted: { status: 409, en: 'We already have your ID.', es: 'Ya recibimos tu documento.' },
  kyc_already_decided: { status: 409, en: 'This case was already decided.', es: 'Este caso ya fue resuelto.' },
  national_id_in_use: {
    status: 409,
    en: 'Another approved account has this ID number.',
    es: 'Otra cuenta aprobada tiene este número de DUI.',
  },
  kyc_not_approved: {
    status: 403,
    en: 'You can move money as soon as your ID is approved.',
    es: 'Podrás mover dinero en cuanto aprobemos tu documento.',
  },
} satisfies ErrorDefinitions;
