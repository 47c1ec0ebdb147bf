export type Centavos = number;

export const sum = (amounts: number[]) => amounts.reduce((a, b) => a + b, 0);

/** `1,234.50`, whatever the device's locale. */
export function formatAmount(centavos: Centavos): string {
  const digits = String(Math.abs(centavos)).padStart(3, '0');
  const pesos = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${pesos}.${digits.slice(-2)}`;
}

export function formatPesos(centavos: Centavos): string {
  return `${centavos < 0 ? '−' : ''}₱${formatAmount(centavos)}`;
}
