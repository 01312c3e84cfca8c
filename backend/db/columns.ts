import { customType } from 'drizzle-orm/pg-core';

/** A timestamp that is read and written as an ISO instant, as the contract has it. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (text) => new Date(text).toISOString(),
});
