export { type ChargeRow, findCharge, getSettlementAmount, recordSale } from './record-sale.ts';
export { registerSalesRoutes } from './routes.ts';
export { listSales, requireOwnSale, type SaleRecord } from './sales.ts';
