/** Local calendar days in the form `YYYY-MM-DD`. Both are included. */
export interface DateRange {
  fromDate: string;
  toDate: string;
}

export type Period = 'today' | 'yesterday' | 'lastSevenDays' | 'thisMonth' | 'lastMonth' | 'thisYear' | DateRange;
