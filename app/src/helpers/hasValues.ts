/** Whether `row` agrees with every field of `wanted`. */
export const hasValues = (row: Record<string, unknown>, wanted: object): boolean =>
  Object.entries(wanted).every(([field, value]) => row[field] === value);
