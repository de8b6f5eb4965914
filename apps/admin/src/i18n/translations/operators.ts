export const en = {
  title: 'Operators',
  description: 'Everyone who can sign in to this console. Only another administrator can change your own account.',
  search: 'Search by name, email or role',
  role: 'Role',
  lastSignIn: 'Last sign-in',
  you: 'You',
  sponsoredBy: 'Vouched for only by {{name}}',
  statuses: { invited: 'Invited', active: 'Active', deactivated: 'Deactivated', locked: 'Locked' },
  roleDescriptions: {
    supportOperator: 'Reviews, users, deletions and overdue payments',
    treasuryOperator: 'The rate, funding, reconciliation and pauses',
    administrator: 'Operators, ATMs and the audit log',
  },
  invitation: {
    title: 'Invite operator',
    description: 'You’ll get a link to give them. They choose their own password.',
    submit: 'Create invitation',
  },
  link: {
    title: 'Invitation for {{name}}',
    description: 'Give them this link privately. It works once, until {{expiry}}.',
  },
  confirmation: {
    title: 'Confirm the account of {{name}}?',
    description:
      'Only {{sponsorName}} vouches for it. Confirm it once you’ve checked with this person yourself. It then counts as independent in two-operator approvals.',
    submit: 'Confirm account',
    success: 'Account confirmed',
  },
  roleChange: {
    title: 'Change the role of {{name}}',
    description: 'They’ll be signed out, and see the new role’s pages when they return.',
    submit: 'Change role',
    success: 'Role changed',
  },
  reset: {
    title: 'Reset the access of {{name}}?',
    description: 'Their password and authenticator stop working now. You’ll get a new invitation link for them.',
    submit: 'Reset access',
  },
  renewal: {
    title: 'Invite {{name}} again?',
    description: 'You’ll get a new invitation link. Any earlier link stops working.',
    submit: 'Invite again',
  },
  deactivation: {
    title: 'Deactivate {{name}}?',
    description: 'They’re signed out now and can’t sign in again. Their actions stay in the audit log.',
    submit: 'Deactivate',
    success: 'Operator deactivated',
  },
};

export const es: typeof en = {
  title: 'Operadores',
  description: 'Quienes pueden entrar a esta consola. Solo otro administrador puede cambiar tu propia cuenta.',
  search: 'Buscar por nombre, correo o rol',
  role: 'Rol',
  lastSignIn: 'Último ingreso',
  you: 'Tú',
  sponsoredBy: 'Solo con el aval de {{name}}',
  statuses: { invited: 'Invitado', active: 'Activo', deactivated: 'Desactivado', locked: 'Bloqueado' },
  roleDescriptions: {
    supportOperator: 'Revisiones, usuarios, eliminaciones y pagos atrasados',
    treasuryOperator: 'Tasa, fondeos, conciliación y pausas',
    administrator: 'Operadores, cajeros y bitácora',
  },
  invitation: {
    title: 'Invitar operador',
    description: 'Recibirás un enlace para entregarle. La persona elige su contraseña.',
    submit: 'Crear invitación',
  },
  link: {
    title: 'Invitación para {{name}}',
    description: 'Entrégale este enlace en privado. Sirve una sola vez, hasta el {{expiry}}',
  },
  confirmation: {
    title: '¿Confirmar la cuenta de {{name}}?',
    description:
      'Solo la avala {{sponsorName}}. Confírmala después de comprobarlo tú con la persona. Así contará como independiente en las aprobaciones de dos operadores.',
    submit: 'Confirmar cuenta',
    success: 'Cuenta confirmada',
  },
  roleChange: {
    title: 'Cambiar el rol de {{name}}',
    description: 'Se cerrará su sesión y al volver verá las páginas del rol nuevo.',
    submit: 'Cambiar rol',
    success: 'Rol cambiado',
  },
  reset: {
    title: '¿Restablecer el acceso de {{name}}?',
    description: 'Su contraseña y su autenticador dejan de servir ya. Recibirás un enlace de invitación nuevo.',
    submit: 'Restablecer acceso',
  },
  renewal: {
    title: '¿Invitar de nuevo a {{name}}?',
    description: 'Recibirás un enlace de invitación nuevo. Los anteriores dejan de servir.',
    submit: 'Invitar de nuevo',
  },
  deactivation: {
    title: '¿Desactivar a {{name}}?',
    description: 'Se cierra su sesión y no podrá volver a entrar. Sus acciones quedan en la bitácora.',
    submit: 'Desactivar',
    success: 'Operador desactivado',
  },
};
