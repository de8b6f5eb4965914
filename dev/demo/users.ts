export const DEMO_USERS = [
  { username: 'ana', fullName: 'Ana Mejía', phone: '+50370000001', usdCents: 148_000 },
  { username: 'carlos', fullName: 'Carlos Rivas', phone: '+50370000002', usdCents: 62_000 },
  { username: 'marta', fullName: 'Marta López', phone: '+50370000003', usdCents: 91_500 },
  { username: 'chepe', fullName: 'José Henríquez', phone: '+50370000007', usdCents: 24_000 },
  { username: 'bea', fullName: 'Beatriz Alas', phone: '+50370000008', usdCents: 38_500 },
  { username: 'rosa', fullName: 'Rosa Flores', phone: '+50370000004', usdCents: 235_000 },
] as const;

/** Owned by `rosa`. */
export const DEMO_BUSINESS = {
  legalName: 'La Ceiba, S.A. de C.V.',
  tradeName: 'Pupusería La Ceiba',
  taxId: '0614-010100-101-4',
};

export const DEMO_CASHIERS = [
  { name: 'Sofía', phone: '+50370000005', terminalName: 'Mostrador' },
  { name: 'Diego', phone: '+50370000006', terminalName: 'Domicilio' },
] as const;

export type DemoUsername = (typeof DEMO_USERS)[number]['username'];
