export { type ChargeRow, findCharge, recordSale } from './record-sale.ts';
export { registerSalesRoutes } from './routes.ts';
export { listSales, requireOwnSale, type SaleRecord } from './sales.ts';
