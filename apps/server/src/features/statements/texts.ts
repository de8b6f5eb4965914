import type { Language, Rail, TransactionStatus, TransactionType } from '@wallet/domain';

const ENGLISH_HEADERS = {
  date: 'Date',
  id: 'Transaction ID',
  type: 'Type',
  status: 'Status',
  rail: 'Method',
  counterparty: 'Name',
  note: 'Note',
  terminal: 'Terminal',
  cashier: 'Cashier',
  amount: 'Amount',
  fee: 'Fee',
  unit: 'Unit',
  usdChange: 'Change (USD)',
  usdBalance: 'Balance (USD)',
  satsChange: 'Change (sats)',
  satsBalance: 'Balance (sats)',
};

export type Column = keyof typeof ENGLISH_HEADERS;

export interface StatementTexts {
  /** In the order of the columns. */
  headers: Record<Column, string>;
  openingBalance: string;
  closingBalance: string;
  types: Record<TransactionType, string>;
  statuses: Record<TransactionStatus, string>;
  rails: Record<Rail, string>;
}

export const STATEMENT_TEXTS: Record<Language, StatementTexts> = {
  en: {
    headers: ENGLISH_HEADERS,
    openingBalance: 'Opening balance',
    closingBalance: 'Closing balance',
    types: {
      send: 'Sent',
      receive: 'Received',
      convert: 'Conversion',
      bankIn: 'Bank deposit',
      bankOut: 'Bank withdrawal',
      atmIn: 'ATM deposit',
      atmOut: 'ATM withdrawal',
      charge: 'Sale',
      tax: 'Tax payment',
      refund: 'Refund sent',
      refundIn: 'Refund received',
    },
    statuses: {
      pending: 'Pending',
      completed: 'Completed',
      failed: 'Failed',
      expired: 'Expired',
      canceled: 'Canceled',
    },
    rails: { internal: 'In app', onchain: 'On-chain', lightning: 'Lightning', bank: 'Bank', atm: 'ATM' },
  },
  es: {
    headers: {
      date: 'Fecha',
      id: 'ID de transacción',
      type: 'Tipo',
      status: 'Estado',
      rail: 'Método',
      counterparty: 'Nombre',
      note: 'Nota',
      terminal: 'Terminal',
      cashier: 'Cajero',
      amount: 'Monto',
      fee: 'Comisión',
      unit: 'Unidad',
      usdChange: 'Movimiento (USD)',
      usdBalance: 'Saldo (USD)',
      satsChange: 'Movimiento (sats)',
      satsBalance: 'Saldo (sats)',
    },
    openingBalance: 'Saldo inicial',
    closingBalance: 'Saldo final',
    types: {
      send: 'Enviado',
      receive: 'Recibido',
      convert: 'Conversión',
      bankIn: 'Depósito bancario',
      bankOut: 'Retiro bancario',
      atmIn: 'Depósito en cajero automático',
      atmOut: 'Retiro en cajero automático',
      charge: 'Venta',
      tax: 'Pago de impuestos',
      refund: 'Reembolso enviado',
      refundIn: 'Reembolso recibido',
    },
    statuses: {
      pending: 'Pendiente',
      completed: 'Completada',
      failed: 'Fallida',
      expired: 'Vencida',
      canceled: 'Cancelada',
    },
    rails: {
      internal: 'En la app',
      onchain: 'En cadena',
      lightning: 'Lightning',
      bank: 'Banco',
      atm: 'Cajero automático',
    },
  },
};
