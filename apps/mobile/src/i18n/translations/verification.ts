export const en = {
  title: 'Verification',
  none: {
    banner: 'Verify your business to give it its own withdrawal limit.',
    title: 'Verify your business',
    description:
      'It takes one photo of its tax ID card. Until it’s verified, its withdrawals count toward your personal limit.',
    action: 'Verify my business',
  },
  pending: {
    banner: 'We’re checking your tax ID.',
    title: 'We’re checking your tax ID',
    description: 'You can keep charging and paying taxes while you wait.',
  },
  approved: {
    banner: 'Your business is verified. A new legal name or tax ID has to be verified again.',
    title: 'Your business is verified',
    description: 'Its withdrawals no longer count toward your personal limit.',
  },
  rejected: {
    banner: 'We couldn’t verify your business. See why and try again.',
    title: 'We couldn’t verify your business',
    description: 'Check its legal name and tax ID, and send the photo again.',
    action: 'Send another photo',
  },
  rejectionReasons: {
    unreadablePhoto: 'The photo of the tax ID card wasn’t clear enough to read.',
    detailsMismatch: 'The legal name or tax ID didn’t match the card. Correct them before you send another photo.',
    notOwner: 'We couldn’t confirm that you own or represent this business.',
    duplicateTaxId: 'Another verified business already uses this tax ID.',
  },
  correctDetails: 'Correct the details',
  afterApproval: 'Once it’s verified',
  limitTitle: 'Its own daily limit',
  limitDescription: 'Withdraw up to {{limit}} a day.',
  bankTitle: 'Its own bank accounts',
  bankDescription: 'Link accounts in the business’s name.',
};

export const es: typeof en = {
  title: 'Verificación',
  none: {
    banner: 'Verifica tu negocio para que tenga su propio límite de retiro.',
    title: 'Verifica tu negocio',
    description:
      'Basta una foto de su tarjeta de NIT. Hasta que esté verificado, sus retiros cuentan para tu límite personal.',
    action: 'Verificar mi negocio',
  },
  pending: {
    banner: 'Estamos revisando tu NIT.',
    title: 'Estamos revisando tu NIT',
    description: 'Mientras tanto, puedes seguir cobrando y pagando impuestos.',
  },
  approved: {
    banner: 'Tu negocio está verificado. Si cambias la razón social o el NIT, habrá que verificarlo de nuevo.',
    title: 'Tu negocio está verificado',
    description: 'Sus retiros ya no cuentan para tu límite personal.',
  },
  rejected: {
    banner: 'No pudimos verificar tu negocio. Mira por qué e inténtalo de nuevo.',
    title: 'No pudimos verificar tu negocio',
    description: 'Revisa la razón social y el NIT, y envía la foto de nuevo.',
    action: 'Enviar otra foto',
  },
  rejectionReasons: {
    unreadablePhoto: 'La foto de la tarjeta de NIT no se leía bien.',
    detailsMismatch: 'La razón social o el NIT no coinciden con la tarjeta. Corrígelos antes de enviar otra foto.',
    notOwner: 'No pudimos confirmar que este negocio es tuyo o que lo representas.',
    duplicateTaxId: 'Otro negocio verificado ya usa este NIT.',
  },
  correctDetails: 'Corregir los datos',
  afterApproval: 'Cuando esté verificado',
  limitTitle: 'Su propio límite diario',
  limitDescription: 'Retira hasta {{limit}} al día.',
  bankTitle: 'Sus propias cuentas',
  bankDescription: 'Vincula cuentas a su nombre.',
};
